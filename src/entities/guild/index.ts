export * from './api/guildQueries';

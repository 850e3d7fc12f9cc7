export * from './api/guildMutations';
export * from './api/guildQueries';
export {useLiveUpdates} from './api/useLiveUpdates';
export * from './model/guildLimits';
export {getGuildMemberName} from './model/guildMemberName';
export {Crest, GuildCrest} from './ui/GuildCrest';
export {GuildMemberAvatar} from './ui/GuildMemberAvatar';
export {GuildMemberName} from './ui/GuildMemberName';

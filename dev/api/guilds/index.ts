export {closeLiveSockets, openLiveSocket, publishEvent} from './live';
export {removeGuildMember, guildRoutes} from './routes';
export {
  createGuildState,
  type GuildMemberRecord,
  type GuildRecord,
  type GuildState,
  type Standing,
} from './state';
export {listEntries} from './views';

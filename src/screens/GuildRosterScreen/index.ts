export {GuildRosterScreen} from './GuildRosterScreen';

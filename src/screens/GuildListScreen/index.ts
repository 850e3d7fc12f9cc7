export {GuildListScreen} from './GuildListScreen';

export {GuildCreatedScreen} from './GuildCreatedScreen';

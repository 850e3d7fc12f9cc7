export {GuildDetailScreen} from './GuildDetailScreen';

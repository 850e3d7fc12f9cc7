export {GuildCoverageScreen} from './GuildCoverageScreen';

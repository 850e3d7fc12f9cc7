export {JoinGuildScreen} from './JoinGuildScreen';

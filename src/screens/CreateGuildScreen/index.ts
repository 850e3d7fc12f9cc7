export {CreateGuildScreen} from './CreateGuildScreen';

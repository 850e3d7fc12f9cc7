export {RenameGuildScreen} from './RenameGuildScreen';

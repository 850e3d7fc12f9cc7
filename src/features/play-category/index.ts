export {PlayCategoryButton} from './ui/PlayCategoryButton';

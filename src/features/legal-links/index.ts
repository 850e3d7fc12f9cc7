export {LegalLinkRow} from './ui/LegalLinkRow';

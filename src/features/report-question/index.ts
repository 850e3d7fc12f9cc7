export {ReportSheet} from './ui/ReportSheet';

export {ProgressReportScreen} from './ProgressReportScreen';

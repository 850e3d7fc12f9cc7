export {DataExportRow} from './ui/DataExportRow';

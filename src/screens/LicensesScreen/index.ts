export {LicensesScreen} from './LicensesScreen';

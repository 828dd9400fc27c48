export { buildBackOffice as default } from '../../../dev/backOfficeBuild';

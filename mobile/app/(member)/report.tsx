export { ReportForm as default } from '@/screens/safety/ReportForm';

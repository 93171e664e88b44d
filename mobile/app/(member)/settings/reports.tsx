export { MyReports as default } from '@/screens/safety/MyReports';

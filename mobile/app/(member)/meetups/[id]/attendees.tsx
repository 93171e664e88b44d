export { AttendeeManager as default } from '@/screens/meetups/AttendeeManager';

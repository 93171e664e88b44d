export { MeetupPage as default } from '@/screens/meetups/MeetupPage';

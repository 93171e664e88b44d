export { MyMeetups as default } from '@/screens/meetups/MyMeetups';

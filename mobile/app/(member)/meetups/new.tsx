export { CreateMeetup as default } from '@/screens/meetups/CreateMeetup';

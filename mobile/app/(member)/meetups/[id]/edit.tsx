export { EditMeetup as default } from '@/screens/meetups/EditMeetup';

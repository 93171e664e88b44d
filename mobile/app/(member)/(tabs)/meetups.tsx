export { Meetups as default } from '@/screens/meetups/Meetups';

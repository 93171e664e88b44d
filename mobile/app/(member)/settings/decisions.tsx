export { Decisions as default } from '@/screens/safety/Decisions';

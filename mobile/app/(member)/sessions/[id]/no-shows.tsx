export { NoShows as default } from '@/screens/trust/NoShows';

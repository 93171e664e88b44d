export { ListingPage as default } from '@/screens/listings/ListingPage';

export { EditListing as default } from '@/screens/listings/EditListing';

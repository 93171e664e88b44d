export { WriteListing as default } from '@/screens/listings/WriteListing';

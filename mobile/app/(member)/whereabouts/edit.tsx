export { EditWhereabouts as default } from '@/screens/members/EditWhereabouts';

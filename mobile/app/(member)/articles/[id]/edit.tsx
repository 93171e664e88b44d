export { EditArticle as default } from '@/screens/magazine/EditArticle';

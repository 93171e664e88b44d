export { WriteArticle as default } from '@/screens/magazine/WriteArticle';

export { ArticlePage as default } from '@/screens/magazine/ArticlePage';

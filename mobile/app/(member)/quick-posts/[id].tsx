export { QuickPostPage as default } from '@/screens/posts/QuickPostPage';

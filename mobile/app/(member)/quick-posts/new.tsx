export { WriteQuickPost as default } from '@/screens/posts/WriteQuickPost';

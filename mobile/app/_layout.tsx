export { AppFrame as default } from '@/navigation/AppFrame';
export { Crashed as ErrorBoundary } from '@/screens/Crashed';

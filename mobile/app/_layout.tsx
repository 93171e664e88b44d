export { RootLayout as default } from '@/navigation/RootLayout';
export { Crashed as ErrorBoundary } from '@/screens/Crashed';

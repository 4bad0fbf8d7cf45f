export { default } from '@/navigation/root-layout';
export { default as ErrorBoundary } from '@/screens/crash-screen';

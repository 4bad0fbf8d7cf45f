export { default } from '@/screens/provider-screen';

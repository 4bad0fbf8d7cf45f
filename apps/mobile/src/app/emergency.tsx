export { default } from '@/screens/emergency-screen';

export { default } from '@/screens/claim-screen';

export { default } from '@/screens/credits-screen';

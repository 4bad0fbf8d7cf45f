export { default } from '@/screens/gifts-screen';

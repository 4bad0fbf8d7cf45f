export { default } from '@/screens/gift-screen';

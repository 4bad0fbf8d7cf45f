export { default } from '@/screens/missing-place-screen';

export { default } from '@/screens/pet-screen';

export { default } from '@/screens/pet-form-screen';

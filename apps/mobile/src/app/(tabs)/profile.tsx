export { default } from '@/screens/profile-screen';

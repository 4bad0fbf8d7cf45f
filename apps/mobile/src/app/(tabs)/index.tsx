export { default } from '@/screens/map-screen';

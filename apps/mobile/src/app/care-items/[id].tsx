export { default } from '@/screens/care-item-screen';

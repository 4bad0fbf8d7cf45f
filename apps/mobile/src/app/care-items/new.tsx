export { default } from '@/screens/new-care-item-screen';

export { default } from '@/screens/inbox-screen';

export { default } from '@/screens/message-screen';

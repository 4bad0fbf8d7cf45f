export { default } from '@/screens/report-screen';

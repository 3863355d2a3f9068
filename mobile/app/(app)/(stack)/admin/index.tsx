export { AdminHomeScreen as default } from '@/components/screens/admin/AdminHomeScreen';

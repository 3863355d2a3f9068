export { UsersScreen as default } from '@/components/screens/admin/UsersScreen';

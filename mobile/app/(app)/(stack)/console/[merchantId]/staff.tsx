export { StaffScreen as default } from '@/components/screens/console/StaffScreen';

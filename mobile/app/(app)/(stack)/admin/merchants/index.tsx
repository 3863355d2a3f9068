export { AdminMerchantsScreen as default } from '@/components/screens/admin/AdminMerchantsScreen';

export { NewMerchantScreen as default } from '@/components/screens/admin/NewMerchantScreen';

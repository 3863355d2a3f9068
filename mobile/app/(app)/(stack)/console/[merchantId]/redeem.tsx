export { RedemptionScreen as default } from '@/components/screens/vouchers/RedemptionScreen';

export { PromotionsScreen as default } from '@/components/screens/promotions/PromotionsScreen';

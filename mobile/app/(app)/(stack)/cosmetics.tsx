export { CosmeticsScreen as default } from '@/components/screens/products/CosmeticsScreen';

export { PayCodeScreen as default } from '@/components/screens/scan/PayCodeScreen';

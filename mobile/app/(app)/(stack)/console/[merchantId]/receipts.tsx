export { ReceiptsScreen as default } from '@/components/screens/scan/ReceiptsScreen';

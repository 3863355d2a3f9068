export { WalletScreen as default } from '@/components/screens/wallet/WalletScreen';

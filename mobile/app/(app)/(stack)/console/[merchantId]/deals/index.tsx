export { ManagedDealsScreen as default } from '@/components/screens/deals/ManagedDealsScreen';

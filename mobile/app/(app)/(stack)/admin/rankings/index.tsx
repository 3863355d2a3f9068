export { ManagedRankingsScreen as default } from '@/components/screens/rankings/ManagedRankingsScreen';

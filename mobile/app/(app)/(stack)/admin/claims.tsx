export { PendingClaimsScreen as default } from '@/components/screens/claims/PendingClaimsScreen';

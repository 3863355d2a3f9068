export { MembershipLevelsScreen as default } from '@/components/screens/memberships/MembershipLevelsScreen';

export { MemberLookupScreen as default } from '@/components/screens/memberships/MemberLookupScreen';

export { FamilyScreen as default } from '@/components/screens/guides/FamilyScreen';

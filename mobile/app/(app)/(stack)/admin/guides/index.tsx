export { ManagedGuidesScreen as default } from '@/components/screens/guides/ManagedGuidesScreen';

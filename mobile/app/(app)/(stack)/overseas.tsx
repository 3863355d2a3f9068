export { OverseasScreen as default } from '@/components/screens/guides/OverseasScreen';

export { PersonalizationScreen as default } from '@/components/screens/recommendations/PersonalizationScreen';

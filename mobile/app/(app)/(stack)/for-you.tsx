export { ForYouScreen as default } from '@/components/screens/recommendations/ForYouScreen';

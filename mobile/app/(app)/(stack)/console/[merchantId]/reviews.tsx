export { ConsoleReviewsScreen as default } from '@/components/screens/reviews/ConsoleReviewsScreen';

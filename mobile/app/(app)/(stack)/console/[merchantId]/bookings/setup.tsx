export { BookingSetupScreen as default } from '@/components/screens/bookings/BookingSetupScreen';

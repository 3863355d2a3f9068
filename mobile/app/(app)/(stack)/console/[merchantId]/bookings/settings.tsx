export { BookingSettingsScreen as default } from '@/components/screens/bookings/BookingSettingsScreen';

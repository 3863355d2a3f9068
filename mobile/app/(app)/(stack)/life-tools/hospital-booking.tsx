export { HospitalsScreen as default } from '@/components/screens/bookings/HospitalsScreen';

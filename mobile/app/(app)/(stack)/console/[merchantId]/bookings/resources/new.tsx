export { NewResourceScreen as default } from '@/components/screens/bookings/ResourceEditorScreen';

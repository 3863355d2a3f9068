export { FailedRefundsScreen as default } from '@/components/screens/adminOrders/FailedRefundsScreen';

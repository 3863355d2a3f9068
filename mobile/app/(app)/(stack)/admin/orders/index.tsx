export { OrderSearchScreen as default } from '@/components/screens/adminOrders/OrderSearchScreen';

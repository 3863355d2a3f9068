export { StatementScreen as default } from '@/components/screens/statement/StatementScreen';

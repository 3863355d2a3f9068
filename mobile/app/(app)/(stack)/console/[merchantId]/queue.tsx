export { QueueConsoleScreen as default } from '@/components/screens/queue/QueueConsoleScreen';

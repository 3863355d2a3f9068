export { AppLayout as default } from '@/components/app/AppLayout';

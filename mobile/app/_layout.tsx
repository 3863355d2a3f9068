import '../global.css';

export { RootLayout as default } from '@/components/app/RootLayout';

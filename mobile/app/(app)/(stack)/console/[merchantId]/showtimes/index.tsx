export { CinemaConsoleScreen as default } from '@/components/screens/filmConsole/CinemaConsoleScreen';

export { NowShowingScreen as default } from '@/components/screens/films/NowShowingScreen';

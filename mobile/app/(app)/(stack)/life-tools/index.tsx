export { LifeToolsScreen as default } from '@/components/screens/search/LifeToolsScreen';

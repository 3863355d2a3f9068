export { DealEditorScreen as default } from '@/components/screens/deals/DealEditorScreen';

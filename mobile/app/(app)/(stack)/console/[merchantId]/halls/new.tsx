export { HallEditorScreen as default } from '@/components/screens/filmConsole/HallEditorScreen';

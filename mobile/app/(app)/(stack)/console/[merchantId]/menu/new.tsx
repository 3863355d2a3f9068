export { MenuItemEditorScreen as default } from '@/components/screens/takeoutConsole/MenuItemEditorScreen';

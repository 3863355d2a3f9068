import { useLocalSearchParams } from 'expo-router';
import { MenuItemEditorScreen } from '@/components/screens/takeoutConsole/MenuItemEditorScreen';

export default function MenuItemEditorRoute() {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  return <MenuItemEditorScreen itemId={itemId} />;
}

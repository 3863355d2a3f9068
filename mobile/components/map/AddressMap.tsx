import { createBounds, type Merchant } from '@tandian/contracts';
import MapPin from 'lucide-react-native/icons/map-pin';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { useFormatters } from '@/hooks/app/useFormatters';
import { MapAttribution } from './MapAttribution';
import { TileMap } from './TileMap';

const VIEW_RADIUS_METERS = 250;

/** One merchant's position. It fills its parent. */
export function AddressMap({ merchant }: { merchant: Merchant }) {
  const label = useFormatters().getMerchantName(merchant);
  const content = (
    <View className="h-9 w-9 items-center justify-center rounded-full border-2 border-background bg-foreground">
      <Icon icon={MapPin} size={18} tone="background" />
    </View>
  );
  return (
    <>
      <TileMap
        initialBounds={createBounds(merchant, VIEW_RADIUS_METERS)}
        markers={[{ key: merchant.id, position: merchant, label, content }]}
      />
      <MapAttribution className="absolute right-1.5 top-1.5" />
    </>
  );
}

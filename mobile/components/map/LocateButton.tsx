import type { Coordinates } from '@tandian/contracts';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { useRequestPosition } from '@/hooks/cities/useOrigin';
import { showToast } from '@/stores/toastStore';

export function LocateButton({ onLocate }: { onLocate: (position: Coordinates) => void }) {
  const { t } = useTranslation();
  const requestPosition = useRequestPosition();

  function locateUser() {
    requestPosition.mutate(undefined, {
      onSuccess: (position) => (position ? onLocate(position) : showToast(t('map.noPosition'))),
    });
  }

  return (
    <View className="rounded-full border border-border">
      <IconButton
        icon={LocateFixed}
        variant="surface"
        label={t('map.locate')}
        isDisabled={requestPosition.isPending}
        onPress={locateUser}
      />
    </View>
  );
}

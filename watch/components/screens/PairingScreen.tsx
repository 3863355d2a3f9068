import { formatCode } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { QrCode } from '@/components/ui/QrCode';
import { Text } from '@/components/ui/Text';
import { usePairing } from '../../hooks/usePairing';
import { PendingScreen } from './PendingScreen';

const QR_SIZE_RATIO = 0.5;
/** Larger text would cross the edge of a round 192 dp screen. */
const MAX_FONT_SCALE = 1.1;

export function PairingScreen() {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const { code, error, retryRequest } = usePairing();
  if (!code || error) {
    return <PendingScreen error={error} onRetry={retryRequest} />;
  }
  return (
    <View className="flex-1 items-center justify-center gap-1 pb-1">
      <View className="items-center">
        <Text variant="micro" tone="foreground-muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('pairing.device')}
        </Text>
        <Text variant="micro" weight="semibold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('pairing.path')}
        </Text>
      </View>
      <QrCode value={code} label={t('pairing.qrLabel')} size={Math.min(width, height) * QR_SIZE_RATIO} />
      <Text variant="item" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatCode(code)}
      </Text>
    </View>
  );
}

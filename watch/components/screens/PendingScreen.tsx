import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { THEME_COLORS } from '@/constants/theme';
import type { RequestError } from '@/http/requestError';
import { useWatchFormatters } from '../../hooks/useWatchFormatters';
import { Message } from '../ui/Message';
import { PillButton } from '../ui/PillButton';

export function PendingScreen({ error, onRetry }: { error: RequestError | null; onRetry: () => void }) {
  const { t } = useTranslation();
  const { formatError } = useWatchFormatters();
  return (
    <View className="flex-1 items-center justify-center gap-2 px-4">
      {error ? (
        <>
          <Message icon={CircleAlert} text={formatError(error)} />
          <PillButton icon={RotateCw} label={t('retry')} onPress={onRetry} />
        </>
      ) : (
        <ActivityIndicator size="large" color={THEME_COLORS.dark.foreground} aria-label={t('loading')} />
      )}
    </View>
  );
}

import Compass from 'lucide-react-native/icons/compass';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { PendingScreen, Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { usePersonalization } from '@/hooks/recommendations/usePersonalization';
import { clearViewedMerchants, useBrowsingHistoryStore } from '@/stores/recommendationStore';

export function PersonalizationScreen() {
  const { t } = useTranslation();
  const { query, isLoaded, isEnabled, dismissalCount, setEnabled, clearDismissals } = usePersonalization();
  const viewedCount = useBrowsingHistoryStore((state) => state.viewedIds.length);
  const title = t('recommendations.settings.title');
  if (!isLoaded) {
    return <PendingScreen title={title} query={query} />;
  }
  return (
    <Screen title={title}>
      <RowGroup>
        <SwitchRow
          icon={Sparkles}
          title={t('recommendations.settings.switch')}
          subtitle={t('recommendations.settings.switchHint')}
          value={isEnabled}
          onChange={setEnabled}
        />
      </RowGroup>
      <RowGroup>
        <Row
          icon={Compass}
          title={t('recommendations.settings.viewed')}
          subtitle={t('recommendations.settings.merchantCount', { count: viewedCount })}
          trailing={
            viewedCount > 0 && <TextButton tone="foreground" label={t('common.clear')} onPress={clearViewedMerchants} />
          }
        />
        <Row
          icon={EyeOff}
          title={t('recommendations.settings.dismissals')}
          subtitle={t('recommendations.settings.merchantCount', { count: dismissalCount })}
          trailing={
            dismissalCount > 0 && (
              <TextButton tone="foreground" label={t('recommendations.settings.restore')} onPress={clearDismissals} />
            )
          }
        />
      </RowGroup>
      <Section title={t('recommendations.settings.heading')} accent={t('recommendations.settings.headingAccent')}>
        <Text tone="foreground-muted">{t('recommendations.settings.explanation')}</Text>
        <Text tone="foreground-muted">{t('recommendations.settings.privacy')}</Text>
      </Section>
    </Screen>
  );
}

import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useDeleteAccount, useDeletionBlockers, useExportAccountData } from '@/hooks/account/useAccountData';
import { setSession } from '@/stores/sessionStore';
import { showToast } from '@/stores/toastStore';

export function AccountDataScreen() {
  const { t } = useTranslation();
  const exportData = useExportAccountData();
  const blockers = useDeletionBlockers();
  const deleteAccount = useDeleteAccount(() => {
    router.dismissTo('/me');
    setSession(null);
    showToast(t('me.data.deleted'));
  });
  const confirmation = {
    title: t('me.data.deleteTitle'),
    message: t('me.data.deleteMessage'),
    confirmLabel: t('me.data.deleteConfirm'),
  };
  return (
    <Screen title={t('me.links.accountData')} query={blockers}>
      <Section title={t('me.data.exportHeading')}>
        <Text tone="foreground-muted">{t('me.data.exportHint')}</Text>
        <Button
          variant="secondary"
          icon={Download}
          label={t('me.data.export')}
          isLoading={exportData.isPending}
          needsNetwork
          onPress={() => exportData.mutate({})}
        />
      </Section>
      <Section title={t('me.data.deleteHeading')}>
        <Text tone="foreground-muted">{t('me.data.deleteHint')}</Text>
        <QueryView query={blockers}>
          {({ items }) =>
            items.length === 0 ? (
              <ConfirmButton
                label={t('me.data.delete')}
                isLoading={deleteAccount.isPending}
                needsNetwork
                confirmation={confirmation}
                onPress={() => deleteAccount.mutate({})}
              />
            ) : (
              <>
                <Notice tone="warning" message={t('errors.account_deletion_blocked')} />
                <RowGroup>
                  {items.map(({ kind, id, title }) => (
                    <Row
                      key={id}
                      title={title}
                      subtitle={t(`me.data.blockers.${kind}`)}
                      onPress={() => router.push(kind === 'order' ? `/orders/${id}` : `/console/${id}`)}
                    />
                  ))}
                </RowGroup>
              </>
            )
          }
        </QueryView>
      </Section>
    </Screen>
  );
}

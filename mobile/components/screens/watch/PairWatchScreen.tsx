import { pairingCodeSchema } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/form/TextField';
import { Notice } from '@/components/ui/Notice';
import { Scanner } from '@/components/ui/Scanner';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { useFindWatchPairing } from '@/hooks/watch/useWatches';
import { showToast } from '@/stores/toastStore';
import { translateError } from '@/utils/translateError';
import { PairingConfirmation } from './PairingConfirmation';

export function PairWatchScreen() {
  const { t } = useTranslation();
  const form = useSchemaForm(pairingCodeSchema, { code: '' });
  const findPairing = useFindWatchPairing();

  function handleScan(code: string) {
    const body = pairingCodeSchema.safeParse({ code }).data;
    if (!body) {
      showToast(t('watch.foreignCode'));
    } else if (!findPairing.isPending) {
      findPairing.mutate({ body });
    }
  }

  if (findPairing.isSuccess) {
    return (
      <PairingConfirmation
        name={findPairing.data.name}
        code={findPairing.variables.body.code}
        onCancel={findPairing.reset}
      />
    );
  }
  const footer = (
    <>
      {findPairing.error && <Notice tone="danger" message={translateError(findPairing.error)} />}
      <Button
        label={t('watch.continue')}
        isLoading={findPairing.isPending}
        needsNetwork
        onPress={form.handleSubmit((body) => findPairing.mutate({ body }))}
      />
    </>
  );
  return (
    <Screen title={t('watch.pairTitle')} footer={footer}>
      <Text tone="foreground-muted">{t('watch.instructions')}</Text>
      <Scanner onScan={handleScan} deniedMessage={t('watch.cameraDenied')} />
      <TextField
        control={form.control}
        name="code"
        label={t('watch.code')}
        hint={t('watch.codeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="ascii-capable"
      />
    </Screen>
  );
}

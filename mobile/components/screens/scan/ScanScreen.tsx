import { parsePayLink, payCodeSchema } from '@tandian/contracts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { CodeField } from '@/components/ui/form/CodeField';
import { Heading } from '@/components/ui/Heading';
import { Scanner } from '@/components/ui/Scanner';
import { Screen } from '@/components/ui/Screen';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { showToast } from '@/stores/toastStore';

export function ScanScreen() {
  const { t } = useTranslation();
  const form = useSchemaForm(payCodeSchema, { code: '' });
  const openBill = (code: string) => router.push(`/pay/${encodeURIComponent(code)}`);

  function handleScan(text: string) {
    const code = parsePayLink(text);
    if (code) {
      openBill(code);
    } else {
      showToast(t('scan.foreignCode'));
    }
  }

  return (
    <Screen>
      <Heading variant="title" accent={t('scan.headingAccent')} className="pt-1">
        {t('scan.heading')}
      </Heading>
      <Scanner onScan={handleScan} deniedMessage={t('scan.cameraDenied')} />
      <CodeField control={form.control} name="code" label={t('scan.code')} hint={t('scan.codeHint')} />
      <Button
        label={t('scan.continue')}
        variant="secondary"
        needsNetwork
        onPress={form.handleSubmit(({ code }) => openBill(code))}
      />
    </Screen>
  );
}

import { accountEndpoints } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/form/TextField';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useRequestSignInCode } from '@/hooks/account/useAccount';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { translateError } from '@/utils/translateError';

export interface SentCode {
  phone: string;
  resendAt: string;
}

export function PhoneStep({ onCodeSent }: { onCodeSent: (sentCode: SentCode) => void }) {
  const { t } = useTranslation();
  const form = useSchemaForm(accountEndpoints.requestSignInCode.body, { phone: '' });
  const requestCode = useRequestSignInCode();
  const submitForm = form.handleSubmit(({ phone }) =>
    requestCode.mutate({ body: { phone } }, { onSuccess: ({ resendAt }) => onCodeSent({ phone, resendAt }) }),
  );
  return (
    <>
      <Text tone="foreground-muted">{t('signIn.introduction')}</Text>
      <TextField
        control={form.control}
        name="phone"
        label={t('signIn.phone')}
        placeholder="138 0013 8000"
        keyboardType="phone-pad"
        autoComplete="tel"
        autoFocus
      />
      {requestCode.error && <Notice tone="danger" message={translateError(requestCode.error)} />}
      <Button
        label={t(requestCode.error?.code === 'timeout' ? 'common.retry' : 'signIn.sendCode')}
        isLoading={requestCode.isPending}
        needsNetwork
        onPress={submitForm}
      />
    </>
  );
}

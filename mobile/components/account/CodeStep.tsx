import { accountEndpoints } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/form/TextField';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useRequestSignInCode, useVerifySignInCode } from '@/hooks/account/useAccount';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { useCountdown } from '@/hooks/app/useServerTime';
import { translateError } from '@/utils/translateError';
import type { SentCode } from './PhoneStep';

interface CodeStepProps extends SentCode {
  onChangePhone: () => void;
  onSignedIn?: () => void;
}

export function CodeStep({ phone, resendAt, onChangePhone, onSignedIn }: CodeStepProps) {
  const { t } = useTranslation();
  const form = useSchemaForm(accountEndpoints.verifySignInCode.body, { phone, code: '' });
  const verifyCode = useVerifySignInCode(onSignedIn);
  const requestCode = useRequestSignInCode();
  const { secondsLeft } = useCountdown(requestCode.data?.resendAt ?? resendAt);
  const error = verifyCode.error ?? requestCode.error;

  function resendCode() {
    verifyCode.reset();
    requestCode.mutate({ body: { phone } });
  }

  return (
    <>
      <Text tone="foreground-muted">{t('signIn.codeSent', { phone })}</Text>
      <TextField
        control={form.control}
        name="code"
        label={t('signIn.code')}
        keyboardType="number-pad"
        autoComplete="sms-otp"
        textContentType="oneTimeCode"
        autoFocus
      />
      {error && <Notice tone="danger" message={translateError(error)} />}
      <Button
        label={t(verifyCode.error?.code === 'timeout' ? 'common.retry' : 'signIn.submit')}
        isLoading={verifyCode.isPending}
        needsNetwork
        onPress={form.handleSubmit((body) => verifyCode.mutate({ body }))}
      />
      <View className="flex-row justify-between">
        <TextButton label={t('signIn.changePhone')} onPress={onChangePhone} />
        <TextButton
          label={secondsLeft > 0 ? t('signIn.resendIn', { secondsLeft }) : t('signIn.resend')}
          isDisabled={secondsLeft > 0 || requestCode.isPending}
          onPress={resendCode}
        />
      </View>
    </>
  );
}

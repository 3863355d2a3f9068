import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Heading } from '@/components/ui/Heading';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { CodeStep } from './CodeStep';
import { LegalLinks } from './LegalLinks';
import { PhoneStep, type SentCode } from './PhoneStep';

export function SignInForm({ onSignedIn }: { onSignedIn?: () => void }) {
  const { t } = useTranslation();
  const [sentCode, setSentCode] = useState<SentCode>();
  return (
    <Screen title="">
      <Heading variant="title" accent={t('signIn.headingAccent')}>
        {t('signIn.heading')}
      </Heading>
      {sentCode ? (
        <CodeStep {...sentCode} onChangePhone={() => setSentCode(undefined)} onSignedIn={onSignedIn} />
      ) : (
        <PhoneStep onCodeSent={setSentCode} />
      )}
      <Text variant="caption" className="-mb-3 mt-3 text-center">
        {t('signIn.agreement')}
      </Text>
      <LegalLinks />
    </Screen>
  );
}

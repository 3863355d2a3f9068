import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Heading } from '@/components/ui/Heading';
import { Screen } from '@/components/ui/Screen';
import { CodeStep } from './CodeStep';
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
    </Screen>
  );
}

import { router } from 'expo-router';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Heading } from '@/components/ui/Heading';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { VoucherList } from '@/components/voucher/VoucherList';
import { useIsSignedIn } from '@/hooks/account/useAccount';

export function WalletScreen() {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  return (
    <ScreenFrame>
      <Heading variant="title" accent={t('wallet.headingAccent')} className="px-4 pb-1 pt-3">
        {t('wallet.heading')}
      </Heading>
      {isSignedIn ? (
        <VoucherList />
      ) : (
        <EmptyState
          icon={Wallet}
          title={t('wallet.guestTitle')}
          message={t('wallet.guestHint')}
          action={{ label: t('signIn.submit'), onPress: () => router.push('/sign-in') }}
        />
      )}
    </ScreenFrame>
  );
}

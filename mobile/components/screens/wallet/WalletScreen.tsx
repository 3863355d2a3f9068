import { router } from 'expo-router';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Heading } from '@/components/ui/Heading';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { SegmentTabs } from '@/components/ui/SegmentTabs';
import { VoucherList } from '@/components/voucher/VoucherList';
import { useIsSignedIn } from '@/hooks/account/useAccount';
import { MembershipCardList } from './MembershipCardList';
import { RedPacketList } from './RedPacketList';

const TABS = ['vouchers', 'redPackets', 'cards'] as const;

export function WalletScreen() {
  const { t } = useTranslation();
  const [tab, setTab] = useState<(typeof TABS)[number]>('vouchers');
  const isSignedIn = useIsSignedIn();
  return (
    <ScreenFrame>
      <Heading variant="title" accent={t('wallet.headingAccent')} className="px-4 pb-1 pt-3">
        {t('wallet.heading')}
      </Heading>
      {isSignedIn ? (
        <>
          <SegmentTabs
            options={TABS.map((value) => ({ value, label: t(`wallet.tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
          {tab === 'vouchers' && <VoucherList />}
          {tab === 'redPackets' && <RedPacketList />}
          {tab === 'cards' && <MembershipCardList />}
        </>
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

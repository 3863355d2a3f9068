import type { User } from '@tandian/contracts';
import { router } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LegalLinks } from '@/components/account/LegalLinks';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Heading } from '@/components/ui/Heading';
import { IconButton } from '@/components/ui/IconButton';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/hooks/account/useAccount';
import { useSignOut } from '@/hooks/account/useSignOut';
import { ActivityGrid } from './ActivityGrid';
import { ConsoleRows } from './ConsoleRows';
import { LinkRows } from './LinkRows';
import { PreferenceRows } from './PreferenceRows';
import { StaffInvitations } from './StaffInvitations';

function GuestContent() {
  const { t } = useTranslation();
  return (
    <>
      <Card className="mt-2 p-5">
        <Heading variant="title" accent={t('signIn.headingAccent')}>
          {t('signIn.heading')}
        </Heading>
        <Text tone="foreground-muted">{t('me.guestHint')}</Text>
        <Button label={t('signIn.submit')} onPress={() => router.push('/sign-in')} />
      </Card>
      <RowGroup>
        <PreferenceRows />
        <LinkRows names={['personalization']} />
      </RowGroup>
    </>
  );
}

function AccountContent({ user }: { user: User }) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <>
      <View className="flex-row items-center gap-4 py-3">
        <Avatar name={user.nickname} url={user.avatarUrl} size={64} />
        <View className="flex-1">
          <Heading variant="title" numberOfLines={1}>
            {user.nickname}
          </Heading>
          <Text tone="foreground-muted">{user.phoneMasked}</Text>
        </View>
        <IconButton icon={PenLine} label={t('me.editProfile')} onPress={() => router.push('/settings/profile')} />
      </View>
      <StaffInvitations />
      <ActivityGrid />
      <ConsoleRows user={user} />
      <RowGroup>
        <LinkRows names={['addresses', 'vehicles', 'watch']} />
      </RowGroup>
      <RowGroup>
        <PreferenceRows />
        <LinkRows names={['notifications', 'personalization', 'blockedUsers', 'accountData']} />
      </RowGroup>
      <ConfirmButton
        label={t('me.signOut')}
        confirmation={{
          title: t('me.signOutTitle'),
          message: t('me.signOutMessage'),
          confirmLabel: t('me.signOutConfirm'),
        }}
        onPress={signOut}
      />
    </>
  );
}

export function MeScreen() {
  const user = useCurrentUser();
  return (
    <Screen>
      {user ? <AccountContent user={user} /> : <GuestContent />}
      <LegalLinks />
    </Screen>
  );
}

import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { Heading } from '@/components/ui/Heading';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCurrentUser, useSignOut } from '@/hooks/account/useAccount';
import { ActivityGrid } from './ActivityGrid';
import { ConsoleRows } from './ConsoleRows';
import { PreferenceRows } from './PreferenceRows';
import { StaffInvitations } from './StaffInvitations';

function GuestCard() {
  const { t } = useTranslation();
  return (
    <Card className="mt-2 p-5">
      <Heading variant="title" accent={t('signIn.headingAccent')}>
        {t('signIn.heading')}
      </Heading>
      <Text tone="foreground-muted">{t('me.guestHint')}</Text>
      <Button label={t('signIn.submit')} onPress={() => router.push('/sign-in')} />
    </Card>
  );
}

export function MeScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const signOut = useSignOut();
  return (
    <Screen>
      {user ? (
        <View className="flex-row items-center gap-4 py-3">
          <Avatar name={user.nickname} url={user.avatarUrl} size={64} />
          <View className="flex-1">
            <Heading variant="title" numberOfLines={1}>
              {user.nickname}
            </Heading>
            <Text tone="foreground-muted">{user.phoneMasked}</Text>
          </View>
        </View>
      ) : (
        <GuestCard />
      )}
      <StaffInvitations />
      {user && <ActivityGrid />}
      {user && <ConsoleRows user={user} />}
      <RowGroup>
        <PreferenceRows />
      </RowGroup>
      {user && (
        <ConfirmButton
          label={t('me.signOut')}
          confirmation={{
            title: t('me.signOutTitle'),
            message: t('me.signOutMessage'),
            confirmLabel: t('me.signOutConfirm'),
          }}
          onPress={signOut}
        />
      )}
    </Screen>
  );
}

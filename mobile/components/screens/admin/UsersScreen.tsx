import { type ManagedUser, rejectionReasonSchema } from '@tandian/contracts';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SearchInput } from '@/components/ui/SearchInput';
import { Text } from '@/components/ui/Text';
import { useSuspendUser, useUserSearch } from '@/hooks/admin/useAdministration';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useRevokeSuspension } from '@/hooks/moderation/useModeration';
import { joinDetails } from '@/utils/joinDetails';

function UserCard({ user }: { user: ManagedUser }) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const suspendUser = useSuspendUser();
  const revokeSuspension = useRevokeSuspension();
  const [isSuspending, setIsSuspending] = useState(false);
  const { suspensionId } = user;
  return (
    <Card className="flex-row items-center">
      <Avatar name={user.nickname} size={44} />
      <View className="flex-1">
        <Text variant="item">{user.nickname}</Text>
        <Text variant="caption">{joinDetails(user.phoneMasked, user.isAdmin && t('admin.users.admin'))}</Text>
        <Text variant="caption" tone={suspensionId ? 'danger' : undefined}>
          {suspensionId ? t('admin.users.suspended') : t('admin.users.joined', { date: formatDay(user.createdAt) })}
        </Text>
      </View>
      {suspensionId ? (
        <Button
          size="small"
          variant="muted"
          label={t('admin.users.restore')}
          isLoading={revokeSuspension.isPending}
          needsNetwork
          onPress={() => revokeSuspension.mutate({ params: { suspensionId } })}
        />
      ) : (
        <Button
          size="small"
          variant="danger"
          label={t('admin.users.suspend')}
          isLoading={suspendUser.isPending}
          needsNetwork
          onPress={() => setIsSuspending(true)}
        />
      )}
      {isSuspending && (
        <OptionSheet
          title={t('admin.users.chooseReason')}
          options={rejectionReasonSchema.options.map((value) => ({
            value,
            label: t(`reviews.rejectionReasons.${value}`),
          }))}
          onSelect={(reason) => suspendUser.mutate({ params: { userId: user.id }, body: { reason } })}
          onClose={() => setIsSuspending(false)}
        />
      )}
    </Card>
  );
}

function UserResults({ searchText }: { searchText: string }) {
  const { t } = useTranslation();
  const query = useUserSearch(searchText);
  return (
    <QueryView query={query}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState icon={UserSearch} title={t('admin.users.noMatch')} message={t('admin.users.hint')} />
        ) : (
          items.map((user) => <UserCard key={user.id} user={user} />)
        )
      }
    </QueryView>
  );
}

export function UsersScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  return (
    <Screen title={t('admin.tools.users')}>
      <SearchInput label={t('admin.users.search')} onSubmit={setSearchText} />
      {searchText ? (
        <UserResults searchText={searchText} />
      ) : (
        <EmptyState icon={UserSearch} title={t('admin.users.find')} message={t('admin.users.hint')} />
      )}
    </Screen>
  );
}

import type { BlockedUser } from '@tandian/contracts';
import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { PagedList } from '@/components/ui/PagedList';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { Text } from '@/components/ui/Text';
import { useBlockedUsers, useUnblockUser } from '@/hooks/moderation/useBlocks';

function BlockedUserCard({ user }: { user: BlockedUser }) {
  const { t } = useTranslation();
  const unblockUser = useUnblockUser();
  return (
    <Card className="flex-row items-center p-3">
      <Avatar name={user.nickname} />
      <Text weight="semibold" numberOfLines={1} className="flex-1">
        {user.nickname}
      </Text>
      <Button
        size="small"
        variant="muted"
        label={t('blocks.unblock')}
        isLoading={unblockUser.isPending}
        needsNetwork
        onPress={() => unblockUser.mutate({ params: { userId: user.id } })}
      />
    </Card>
  );
}

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const users = useBlockedUsers();
  return (
    <ScreenFrame title={t('blocks.title')}>
      <PagedList
        query={users}
        renderItem={(user) => <BlockedUserCard user={user} />}
        empty={{ icon: Ban, title: t('blocks.empty'), message: t('blocks.emptyHint') }}
      />
    </ScreenFrame>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/app/useFormatters';
import { useAnswerInvitation, useReceivedInvitations } from '@/hooks/console/useStaff';

export function StaffInvitations() {
  const { t } = useTranslation();
  const { getMerchantName } = useFormatters();
  const invitations = useReceivedInvitations().data?.items ?? [];
  const { mutate, isPending } = useAnswerInvitation();
  const sendAnswer = (invitationId: string, isAccepted: boolean) =>
    mutate({ params: { invitationId }, body: { isAccepted } });
  return invitations.map(({ id, merchant }) => (
    <Card key={id}>
      <Text weight="semibold">{t('staff.invitation', { merchantName: getMerchantName(merchant) })}</Text>
      <View className="flex-row gap-2">
        <Button
          className="flex-1"
          size="small"
          variant="secondary"
          label={t('staff.decline')}
          isDisabled={isPending}
          needsNetwork
          onPress={() => sendAnswer(id, false)}
        />
        <Button
          className="flex-1"
          size="small"
          label={t('staff.accept')}
          isDisabled={isPending}
          needsNetwork
          onPress={() => sendAnswer(id, true)}
        />
      </View>
    </Card>
  ));
}

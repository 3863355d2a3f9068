import { staffEndpoints } from '@tandian/contracts';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { TextField } from '@/components/ui/form/TextField';
import { QueryView } from '@/components/ui/QueryView';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { useConsoleMerchant } from '@/hooks/console/useManagedMerchants';
import {
  useInviteStaffMember,
  useRemoveStaffMember,
  useRevokeInvitation,
  useStaffList,
} from '@/hooks/console/useStaff';
import { joinDetails } from '@/utils/joinDetails';

function InvitationSheet({ merchantId, onClose }: { merchantId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const inviteMember = useInviteStaffMember();
  const form = useSchemaForm(staffEndpoints.inviteStaffMember.body, { phone: '' });
  return (
    <Sheet title={t('staff.invite')} onClose={onClose}>
      <TextField
        control={form.control}
        name="phone"
        label={t('signIn.phone')}
        hint={t('staff.inviteHint')}
        keyboardType="phone-pad"
      />
      <Button
        label={t('staff.send')}
        isLoading={inviteMember.isPending}
        needsNetwork
        onPress={form.handleSubmit((body) =>
          inviteMember.mutate({ params: { merchantId }, body }, { onSuccess: onClose }),
        )}
      />
    </Sheet>
  );
}

export function StaffScreen() {
  const { t } = useTranslation();
  const merchantId = useConsoleMerchant().id;
  const query = useStaffList(merchantId);
  const removeMember = useRemoveStaffMember();
  const revokeInvitation = useRevokeInvitation();
  const [isInviting, setIsInviting] = useState(false);
  return (
    <Screen
      title={t('merchantConsole.tools.staff')}
      query={query}
      footer={<Button icon={UserPlus} label={t('staff.invite')} onPress={() => setIsInviting(true)} />}
    >
      <Text tone="foreground-muted">{t('staff.rights')}</Text>
      <QueryView query={query}>
        {({ members, invitations }) => (
          <RowGroup>
            {members.map(({ userId, nickname, phoneMasked, role }) => (
              <Row
                key={userId}
                title={nickname}
                subtitle={joinDetails(t(`staff.roles.${role}`), phoneMasked)}
                trailing={
                  role === 'staff' && (
                    <ConfirmButton
                      size="small"
                      label={t('staff.remove')}
                      needsNetwork
                      confirmation={{
                        title: t('staff.removeTitle', { nickname }),
                        message: t('staff.removeMessage'),
                        confirmLabel: t('common.remove', { name: nickname }),
                      }}
                      onPress={() => removeMember.mutate({ params: { merchantId, userId } })}
                    />
                  )
                }
              />
            ))}
            {invitations.map(({ id, phoneMasked }) => (
              <Row
                key={id}
                title={phoneMasked}
                subtitle={t('staff.invited')}
                trailing={
                  <Button
                    size="small"
                    variant="muted"
                    label={t('staff.revoke')}
                    needsNetwork
                    onPress={() => revokeInvitation.mutate({ params: { merchantId, invitationId: id } })}
                  />
                }
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
      {isInviting && <InvitationSheet merchantId={merchantId} onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}

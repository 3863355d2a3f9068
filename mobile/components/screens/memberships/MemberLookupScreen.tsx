import { memberLookupSchema } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { MemberCard } from '@/components/membership/MemberCard';
import { Button } from '@/components/ui/Button';
import { CodeField } from '@/components/ui/form/CodeField';
import { Scanner } from '@/components/ui/Scanner';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { useConsoleMerchant } from '@/hooks/console/useManagedMerchants';
import { useLookUpMember } from '@/hooks/memberships/useMemberships';
import { showToast } from '@/stores/toastStore';

export function MemberLookupScreen() {
  const { t } = useTranslation();
  const params = { merchantId: useConsoleMerchant().id };
  const form = useSchemaForm(memberLookupSchema, { code: '' });
  const lookUpMember = useLookUpMember();
  const card = lookUpMember.data;

  function handleScan(code: string) {
    const body = memberLookupSchema.safeParse({ code }).data;
    if (body) {
      lookUpMember.mutate({ params, body });
    } else {
      showToast(t('errors.member_not_found'));
    }
  }

  return (
    <Screen
      title={t('merchantConsole.tools.members')}
      footer={
        <Button
          label={t('memberships.lookUp')}
          isLoading={lookUpMember.isPending}
          needsNetwork
          onPress={form.handleSubmit((body) => lookUpMember.mutate({ params, body }))}
        />
      }
    >
      <Scanner onScan={handleScan} deniedMessage={t('vouchers.redemption.cameraDenied')} />
      <CodeField control={form.control} name="code" label={t('memberships.code')} hint={t('memberships.lookupHint')} />
      {card && (
        <Sheet title={card.nickname} onClose={lookUpMember.reset}>
          <MemberCard card={card} />
        </Sheet>
      )}
    </Screen>
  );
}

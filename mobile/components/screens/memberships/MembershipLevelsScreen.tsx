import { MAX_MEMBERSHIP_LEVEL_COUNT, type MembershipLevel, membershipLevelsSchema } from '@tandian/contracts';
import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { NumberField } from '@/components/ui/form/NumberField';
import { TextField } from '@/components/ui/form/TextField';
import { PendingScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { useConsoleMerchant } from '@/hooks/console/useManagedMerchants';
import { useEditedMembership, useUpdateMembershipLevels } from '@/hooks/memberships/useMemberships';

function LevelsForm({ merchantId, levels }: { merchantId: string; levels: MembershipLevel[] }) {
  const { t } = useTranslation();
  const updateLevels = useUpdateMembershipLevels();
  const form = useSchemaForm(membershipLevelsSchema, { levels });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'levels' });
  return (
    <FormScreen
      title={t('merchantConsole.tools.membership-levels')}
      form={form}
      onSubmit={(body) => updateLevels.mutateAsync({ params: { merchantId }, body })}
    >
      <Text tone="foreground-muted">{t('memberships.editor.hint')}</Text>
      {fields.map(({ id }, index) => (
        <Section
          key={id}
          title={t('memberships.editor.level', { position: index + 1 })}
          action={index > 0 ? { label: t('common.delete'), onPress: () => remove(index) } : undefined}
        >
          <TextField control={control} name={`levels.${index}.name`} label={t('memberships.editor.name')} />
          {index > 0 && (
            <NumberField
              control={control}
              name={`levels.${index}.minPoints`}
              label={t('memberships.editor.minPoints')}
            />
          )}
          <TextField
            control={control}
            name={`levels.${index}.benefits`}
            label={t('memberships.editor.benefits')}
            wrapsText
          />
        </Section>
      ))}
      {fields.length < MAX_MEMBERSHIP_LEVEL_COUNT && (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('memberships.editor.add')}
          onPress={() => append({ name: '', minPoints: 0, benefits: '' })}
        />
      )}
    </FormScreen>
  );
}

export function MembershipLevelsScreen() {
  const merchantId = useConsoleMerchant().id;
  const query = useEditedMembership(merchantId);
  return query.data ? (
    <LevelsForm merchantId={merchantId} levels={query.data.levels} />
  ) : (
    <PendingScreen query={query} />
  );
}

import { type EditableMerchant, MAX_MERCHANT_PHOTO_COUNT, merchantProfileInputSchema } from '@tandian/contracts';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PhotosField } from '@/components/media/PhotosField';
import { MerchantBasicsFields } from '@/components/merchant/MerchantBasicsFields';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { MoneyField } from '@/components/ui/form/MoneyField';
import { TextField } from '@/components/ui/form/TextField';
import { PendingScreen } from '@/components/ui/Screen';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { type EditorRole, useEditedMerchant, useUpdateMerchant } from '@/hooks/console/useMerchantProfile';
import { DishFields } from './DishFields';

const profileFormSchema = merchantProfileInputSchema.omit({ hours: true });

function parseTags(text: string): string[] {
  return text.split(/[,，、;；]/).flatMap((tag) => tag.trim() || []);
}

function ProfileForm({ role, merchant }: { role: EditorRole; merchant: EditableMerchant }) {
  const { t } = useTranslation();
  const updateMerchant = useUpdateMerchant(role);
  const form = useSchemaForm(profileFormSchema, merchant);
  const { control } = form;
  return (
    <FormScreen
      title={t('merchantConsole.tools.profile')}
      form={form}
      onSubmit={(body) => updateMerchant.mutateAsync({ params: { merchantId: merchant.id }, body })}
    >
      <FormProvider {...form}>
        <PhotosField
          control={control}
          name="photoMediaIds"
          label={t('merchantProfile.photos')}
          hint={t('merchantProfile.photosHint')}
          maxCount={MAX_MERCHANT_PHOTO_COUNT}
        />
        <MerchantBasicsFields />
        <TextField control={control} name="phone" label={t('merchantProfile.phone')} keyboardType="phone-pad" />
        <MoneyField
          control={control}
          name="listedSpend"
          label={t('merchantProfile.listedSpend')}
          hint={t('merchantProfile.listedSpendHint')}
          currency={merchant.currency}
        />
        <TextField
          control={control}
          name="tags"
          label={t('merchantProfile.tags')}
          hint={t('merchantProfile.tagsHint')}
          defaultValue={merchant.tags.join(', ')}
          parseText={parseTags}
          describeError={(error) => error.message ?? t('validation.invalid')}
        />
        <DishFields />
      </FormProvider>
    </FormScreen>
  );
}

export function MerchantProfileScreen({ role = 'owner', merchantId }: { role?: EditorRole; merchantId: string }) {
  const query = useEditedMerchant(role, merchantId);
  return query.data ? <ProfileForm role={role} merchant={query.data} /> : <PendingScreen query={query} />;
}

import { accountEndpoints, type User } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { PhotoField } from '@/components/media/PhotoField';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { TextField } from '@/components/ui/form/TextField';
import { PendingScreen } from '@/components/ui/Screen';
import { useEditedProfile, useUpdateProfile } from '@/hooks/account/useAccountData';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';

function ProfileForm({ user: { nickname, avatarMediaId } }: { user: User }) {
  const { t } = useTranslation();
  const updateProfile = useUpdateProfile();
  const form = useSchemaForm(accountEndpoints.updateProfile.body, { nickname, avatarMediaId });
  return (
    <FormScreen title={t('me.editProfile')} form={form} onSubmit={(body) => updateProfile.mutateAsync({ body })}>
      <PhotoField control={form.control} name="avatarMediaId" label={t('me.avatar')} />
      <TextField control={form.control} name="nickname" label={t('me.nickname')} hint={t('me.nicknameHint')} />
    </FormScreen>
  );
}

export function ProfileScreen() {
  const query = useEditedProfile();
  return query.data ? <ProfileForm user={query.data} /> : <PendingScreen query={query} />;
}

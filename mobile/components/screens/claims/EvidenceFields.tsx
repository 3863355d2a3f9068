import type { ClaimEvidence } from '@tandian/contracts';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PhotoField } from '@/components/media/PhotoField';
import { CodeField } from '@/components/ui/form/CodeField';
import { TextField } from '@/components/ui/form/TextField';
import { Section } from '@/components/ui/Section';

export const BLANK_EVIDENCE = { licenceMediaId: undefined, registrationNumber: '', contactName: '', contactPhone: '' };

/** The fields of `claimEvidenceSchema`, for the form of the enclosing `FormProvider`. */
export function EvidenceFields() {
  const { t } = useTranslation();
  const { control } = useFormContext<ClaimEvidence>();
  return (
    <Section title={t('claims.evidence')}>
      <PhotoField control={control} name="licenceMediaId" label={t('claims.licence')} hint={t('claims.licenceHint')} />
      <CodeField control={control} name="registrationNumber" label={t('claims.registrationNumber')} />
      <TextField control={control} name="contactName" label={t('claims.contactName')} autoComplete="name" />
      <TextField
        control={control}
        name="contactPhone"
        label={t('claims.contactPhone')}
        keyboardType="phone-pad"
        autoComplete="tel"
      />
    </Section>
  );
}

import {
  type CategoryId,
  countCodePoints,
  type Review,
  REVIEW_TEXT_LENGTH,
  type ReviewInput,
  reviewInputSchema,
} from '@tandian/contracts';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { MoneyField } from '@/components/ui/form/MoneyField';
import { StarsField } from '@/components/ui/form/StarsField';
import { TextField } from '@/components/ui/form/TextField';
import { Heading } from '@/components/ui/Heading';
import { Notice } from '@/components/ui/Notice';
import { useSchemaForm } from '@/hooks/app/useSchemaForm';
import { SUB_SCORE_KEYS, useSubScoreLabels } from './useSubScoreLabels';

interface ReviewFormProps {
  title: string;
  categoryIds: CategoryId[];
  currency: string;
  editedReview?: Review;
  onSubmit: (input: ReviewInput) => Promise<Review>;
  onSaved?: () => void;
}

export function ReviewForm({ categoryIds, currency, editedReview, ...screenProps }: ReviewFormProps) {
  const { t } = useTranslation();
  const labels = useSubScoreLabels(categoryIds);
  const form = useSchemaForm(
    reviewInputSchema,
    editedReview ?? {
      stars: undefined,
      text: '',
      subScores: { taste: undefined, env: undefined, service: undefined },
      spend: null,
    },
  );
  const { control } = form;
  const text = useWatch({ control, name: 'text' });
  return (
    <FormScreen {...screenProps} form={form} submitLabel={t('reviews.submit')}>
      <Heading variant="title" accent={t('reviews.formHeadingAccent')}>
        {t('reviews.formHeading')}
      </Heading>
      <Card className="gap-0 py-2 pr-2">
        <StarsField control={control} name="stars" label={t('reviews.overall')} size={32} />
        <Divider />
        {SUB_SCORE_KEYS.map((key) => (
          <StarsField key={key} control={control} name={`subScores.${key}`} label={labels[key]} />
        ))}
      </Card>
      <TextField
        control={control}
        name="text"
        label={t('reviews.text')}
        placeholder={t('reviews.textPlaceholder')}
        hint={`${countCodePoints(text)} / ${REVIEW_TEXT_LENGTH.max}`}
        multiline
      />
      <MoneyField control={control} name="spend" label={t('reviews.spend')} currency={currency} />
      <Notice message={t('reviews.moderationNote')} />
    </FormScreen>
  );
}

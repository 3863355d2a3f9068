import {
  type CategoryId,
  countCodePoints,
  MAX_REVIEW_PHOTOS,
  type Review,
  REVIEW_TEXT_LENGTH,
  type ReviewInput,
  reviewInputSchema,
} from '@tandian/contracts';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { PhotosField } from '@/components/media/PhotosField';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { DraftNotice } from '@/components/ui/form/DraftNotice';
import { FormScreen } from '@/components/ui/form/FormScreen';
import { MoneyField } from '@/components/ui/form/MoneyField';
import { StarsField } from '@/components/ui/form/StarsField';
import { SwitchField } from '@/components/ui/form/SwitchField';
import { TextField } from '@/components/ui/form/TextField';
import { Heading } from '@/components/ui/Heading';
import { Notice } from '@/components/ui/Notice';
import { useDraftForm } from '@/hooks/app/useDraftForm';
import { DishesField } from './DishesField';
import { SUB_SCORE_KEYS, useSubScoreLabels } from './useSubScoreLabels';

const DISH_CATEGORY_IDS: CategoryId[] = ['food', 'cafe', 'bar'];
const EMPTY_VALUES = {
  stars: undefined,
  text: '',
  subScores: { taste: undefined, env: undefined, service: undefined },
  spend: null,
  mediaIds: [],
  dishes: [],
  isAnonymous: false,
};

const draftSchema = reviewInputSchema.extend({
  stars: z.int().optional(),
  text: z.string(),
  spend: z.int().nullable().catch(null),
  mediaIds: z.array(z.string()),
});

interface ReviewFormProps {
  title: string;
  /** Identifies the stored draft. */
  draftKey: string;
  categoryIds?: CategoryId[];
  /** Null for a product, whose review has no sub-scores or spend. */
  currency: string | null;
  suggestedDishes?: { name: string }[];
  editedReview?: Review;
  onSubmit: (input: ReviewInput) => Promise<unknown>;
  onSaved?: () => void;
}

function toFormValues({ stars, text, subScores, spend, photos, dishes, isAnonymous }: Review) {
  return {
    stars,
    text,
    subScores: { ...EMPTY_VALUES.subScores, ...subScores },
    spend,
    mediaIds: photos.map((photo) => photo.id),
    dishes,
    isAnonymous,
  };
}

export function ReviewForm({
  draftKey,
  categoryIds = [],
  currency,
  suggestedDishes = [],
  editedReview,
  onSubmit,
  ...screenProps
}: ReviewFormProps) {
  const { t } = useTranslation();
  const labels = useSubScoreLabels(categoryIds);
  const defaultValues = editedReview ? toFormValues(editedReview) : EMPTY_VALUES;
  const { form, isRestored, deleteDraft } = useDraftForm(reviewInputSchema, defaultValues, {
    key: draftKey,
    schema: draftSchema,
  });
  const { control } = form;
  const isMerchantReview = currency !== null;
  const text = useWatch({ control, name: 'text' });
  return (
    <FormScreen
      {...screenProps}
      form={form}
      submitLabel={t('reviews.submit')}
      onSubmit={(input) => onSubmit(input).then(deleteDraft)}
    >
      {isRestored && <DraftNotice onDiscard={deleteDraft} />}
      <Heading variant="title" accent={t('reviews.formHeadingAccent')}>
        {t('reviews.formHeading')}
      </Heading>
      <Card className="gap-0 py-2 pr-2">
        <StarsField control={control} name="stars" label={t('reviews.overall')} size={32} />
        {isMerchantReview && <Divider />}
        {isMerchantReview &&
          SUB_SCORE_KEYS.map((key) => (
            <StarsField key={key} control={control} name={`subScores.${key}`} label={labels[key]} />
          ))}
      </Card>
      <TextField
        control={control}
        name="text"
        label={t('reviews.text')}
        placeholder={t(isMerchantReview ? 'reviews.textPlaceholder' : 'reviews.productPlaceholder')}
        hint={t('reviews.textLength', { length: countCodePoints(text), ...REVIEW_TEXT_LENGTH })}
        multiline
      />
      <PhotosField
        control={control}
        name="mediaIds"
        label={t('reviews.photos', { limit: MAX_REVIEW_PHOTOS })}
        maxCount={MAX_REVIEW_PHOTOS}
      />
      {categoryIds.some((categoryId) => DISH_CATEGORY_IDS.includes(categoryId)) && (
        <DishesField
          control={control}
          name="dishes"
          label={t('reviews.dishes.label')}
          suggestions={suggestedDishes.map((dish) => dish.name)}
        />
      )}
      {isMerchantReview && <MoneyField control={control} name="spend" label={t('reviews.spend')} currency={currency} />}
      <SwitchField
        control={control}
        name="isAnonymous"
        label={t('reviews.postAnonymously')}
        hint={t('reviews.anonymousHint')}
      />
      <Notice message={t('reviews.moderationNote')} />
    </FormScreen>
  );
}

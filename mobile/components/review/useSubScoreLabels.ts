import type { CategoryId } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';

export const SUB_SCORE_KEYS = ['taste', 'env', 'service'] as const;

const FIRST_LABEL_KEYS: Partial<Record<CategoryId, 'taste' | 'result' | 'room' | 'teaching'>> = {
  food: 'taste',
  cafe: 'taste',
  bar: 'taste',
  hair: 'result',
  nails: 'result',
  beauty: 'result',
  spa: 'result',
  cleaning: 'result',
  home_decoration: 'result',
  hotel: 'room',
  education: 'teaching',
};

/** The first sub-score is stored as `taste`, and its label follows the merchant's category. */
export function useSubScoreLabels([categoryId]: CategoryId[]): Record<(typeof SUB_SCORE_KEYS)[number], string> {
  const { t } = useTranslation();
  const firstLabelKey = (categoryId && FIRST_LABEL_KEYS[categoryId]) ?? 'quality';
  return {
    taste: t(`reviews.subScores.${firstLabelKey}`),
    env: t('reviews.subScores.env'),
    service: t('reviews.subScores.service'),
  };
}

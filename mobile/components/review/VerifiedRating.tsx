import type { ReviewStatistics } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { VerifiedLabel } from './VerifiedLabel';

export function VerifiedRating({ statistics: { verifiedRating, verifiedCount } }: { statistics: ReviewStatistics }) {
  const { t } = useTranslation();
  if (verifiedRating === null) {
    return null;
  }
  return (
    <VerifiedLabel text={t('reviews.verifiedRating', { rating: verifiedRating.toFixed(1), count: verifiedCount })} />
  );
}

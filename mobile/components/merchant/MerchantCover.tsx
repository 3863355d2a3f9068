import type { MerchantSummary } from '@tandian/contracts';
import { Photo } from '@/components/ui/Photo';
import { CATEGORY_ICONS } from '@/constants/categoryIcons';

/** The cover photo, or the category's icon when there is none. */
export function MerchantCover({
  merchant,
  className,
}: {
  merchant: Pick<MerchantSummary, 'coverMediaId' | 'categoryIds'>;
  className: string;
}) {
  const [categoryId] = merchant.categoryIds;
  return (
    <Photo
      mediaId={merchant.coverMediaId}
      fallbackIcon={categoryId && CATEGORY_ICONS[categoryId]}
      className={className}
    />
  );
}

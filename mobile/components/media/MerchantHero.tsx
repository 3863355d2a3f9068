import type { MerchantPage } from '@tandian/contracts';
import { MerchantCover } from '@/components/merchant/MerchantCover';
import { Photo } from '@/components/ui/Photo';

/** The picture at the top of the merchant page. */
export function MerchantHero({ merchant }: { merchant: MerchantPage }) {
  const [coverMediaId] = merchant.photoMediaIds;
  return coverMediaId ? (
    <Photo mediaId={coverMediaId} variant="full" className="h-64 rounded-none" />
  ) : (
    <MerchantCover merchant={{ ...merchant, coverMediaId: null }} className="h-44 rounded-none pt-10" />
  );
}

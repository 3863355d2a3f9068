import type { MerchantPage } from '@tandian/contracts';
import { useEffect } from 'react';
import { recordMerchantView } from '@/stores/recommendationStore';

export function MerchantViewRecorder({ merchant: { id, categoryIds } }: { merchant: MerchantPage }) {
  const isHospital = categoryIds.includes('hospital');
  useEffect(() => {
    if (!isHospital) {
      recordMerchantView(id);
    }
  }, [id, isHospital]);
  return null;
}

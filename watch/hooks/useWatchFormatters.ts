import { formatDistance, formatPrice, getMerchantName, type WatchMerchant } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { useLocale } from '@/hooks/app/useLocale';
import type { RequestError } from '@/http/requestError';
import { joinDetails } from '@/utils/joinDetails';
import { useSnapshotStore } from '../stores/accountStore';

/** The formatting rules of contracts, bound to the watch's language and the snapshot's city. */
export function useWatchFormatters() {
  const { t } = useTranslation();
  const locale = useLocale();
  const localCurrency = useSnapshotStore((state) => state.snapshot?.city?.currency);

  function formatLocalPrice(amount: number, currency: string): string {
    return formatPrice(amount, currency, { localCurrency });
  }

  function formatDistanceAndSpend({ distanceMeters, avgSpend, currency }: WatchMerchant): string {
    return joinDetails(
      distanceMeters !== null && formatDistance(distanceMeters),
      avgSpend === null
        ? t('nearby.spendUnknown')
        : t('nearby.perPerson', { price: formatLocalPrice(avgSpend, currency) }),
    );
  }

  function formatError({ code }: RequestError): string {
    if (code === 'network_error' || code === 'timeout') {
      return t('errors.offline');
    }
    return t(code === 'rate_limited' ? 'errors.rateLimited' : 'errors.unknown');
  }

  return {
    formatPrice: formatLocalPrice,
    formatDistanceAndSpend,
    formatError,
    getMerchantName: (merchant: Pick<WatchMerchant, 'name' | 'nameEn'>) => getMerchantName(merchant, locale),
  };
}

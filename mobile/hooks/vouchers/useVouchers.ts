import { voucherEndpoints, type VoucherStatus } from '@tandian/contracts';
import { useEffect } from 'react';
import { useCachedItem } from '../api/useCachedItem';
import { useEndpointMutation, useEndpointPages, useEndpointQuery } from '../api/useEndpoint';

const POLL_INTERVAL_MS = 5000;

export function useVouchers(status: VoucherStatus) {
  return useEndpointPages(voucherEndpoints.listVouchers, { query: { status } });
}

/** Keeps every unused voucher loaded, and so stored for offline use, whether or not the wallet is open. */
export function useVoucherPrefetch(): void {
  const { hasNextPage, isFetching, isError, fetchNextPage, dataUpdatedAt } = useVouchers('unused');
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) {
      void fetchNextPage();
    }
  }, [hasNextPage, isFetching, isError, fetchNextPage, dataUpdatedAt]);
}

export function useOrderVouchers(orderId: string) {
  return useEndpointQuery(voucherEndpoints.listVouchers, { query: { orderId } }, { staleTime: 0 });
}

/** Polls while the voucher is unused, so its holder sees the redemption. */
export function useVoucher(voucherId: string) {
  const cachedVoucher = useCachedItem(voucherEndpoints.listVouchers, ({ items }) =>
    items.find(({ id }) => id === voucherId),
  );
  return useEndpointQuery(
    voucherEndpoints.getVoucher,
    { params: { voucherId } },
    {
      ...cachedVoucher,
      staleTime: 0,
      refetchInterval: (query) => query.state.data?.status === 'unused' && POLL_INTERVAL_MS,
    },
  );
}

export function useRedeemVoucher() {
  return useEndpointMutation(voucherEndpoints.redeemVoucher, { meta: { isErrorHandled: true } });
}

export function useRefundVoucher() {
  return useEndpointMutation(voucherEndpoints.refundVoucher);
}

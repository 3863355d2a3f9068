import { voucherEndpoints, type VoucherStatus } from '@tandian/contracts';
import { useEndpointMutation, useEndpointPages, useEndpointQuery } from '../api/useEndpoint';

const POLL_INTERVAL_MS = 5000;

export function useVouchers(status: VoucherStatus) {
  return useEndpointPages(voucherEndpoints.listVouchers, { query: { status } });
}

export function useOrderVouchers(orderId: string) {
  return useEndpointQuery(voucherEndpoints.listVouchers, { query: { orderId } }, { staleTime: 0 });
}

/** Polls while the voucher is unused, so its holder sees the redemption. */
export function useVoucher(voucherId: string) {
  return useEndpointQuery(
    voucherEndpoints.getVoucher,
    { params: { voucherId } },
    { refetchInterval: (query) => query.state.data?.status === 'unused' && POLL_INTERVAL_MS },
  );
}

export function useRedeemVoucher() {
  return useEndpointMutation(voucherEndpoints.redeemVoucher, { meta: { isErrorHandled: true } });
}

export function useRefundVoucher() {
  return useEndpointMutation(voucherEndpoints.refundVoucher);
}

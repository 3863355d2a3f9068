import { orderEndpoints, type OrderRequest, type OrderSelection, type PayMethod } from '@tandian/contracts';
import { keepPreviousData } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useEndpointMutation, useEndpointQuery } from '../api/useEndpoint';
import { useStartPayment } from './usePayment';

/** Prices a selection, then creates its order, starts the payment and opens the payment screen. */
export function useCheckout(selection: OrderSelection, onOrderCreated?: () => void) {
  // Undefined lets the server apply the best packet. Null is the buyer's choice to use none.
  const [redPacketId, selectRedPacket] = useState<string | null>();
  const createOrder = useEndpointMutation(orderEndpoints.createOrder, { meta: { isErrorHandled: true } });
  const startPayment = useStartPayment();
  const isSubmitting = createOrder.isPending || createOrder.isSuccess;
  // The order reserves stock, so quoting again after it could report "Sold out" to its own buyer.
  const quote = useEndpointQuery(
    orderEndpoints.quoteOrder,
    { body: { ...selection, redPacketId } },
    { staleTime: 0, placeholderData: keepPreviousData, enabled: !isSubmitting },
  );
  // An identical request reuses its key, so a retry after a lost response returns the same order.
  const idempotencyKeys = useRef<Record<string, string>>({});

  function submitOrder(request: OrderRequest, method: PayMethod): void {
    const idempotencyKey = (idempotencyKeys.current[JSON.stringify(request)] ??= randomUUID());
    createOrder.mutate(
      { body: request, headers: { 'idempotency-key': idempotencyKey } },
      {
        onSuccess({ id: orderId }) {
          startPayment.mutate({ params: { orderId }, body: { method } });
          router.replace(`/orders/${orderId}/payment`);
          onOrderCreated?.();
        },
      },
    );
  }

  return { quote, selectRedPacket, submitOrder, isSubmitting, submitError: createOrder.error };
}

import { orderEndpoints, type PaymentParameters, type PayMethod } from '@tandian/contracts';
import { useQueryClient } from '@tanstack/react-query';
import { useDeviceServices } from '@/services/deviceServices';
import { useLaunchResultStore, usePayMethodStore } from '@/stores/paymentStore';
import { useEndpointMutation, useEndpointQuery } from '../api/useEndpoint';

/** `selectedMethod` is undefined until the list loads, and when the operator has configured no method. */
export function usePayMethods() {
  const query = useEndpointQuery(orderEndpoints.listPayMethods, {});
  const preferredMethod = usePayMethodStore((state) => state.preferredMethod);
  const methods = query.data?.items ?? [];
  return {
    query,
    selectedMethod: methods.includes(preferredMethod) ? preferredMethod : methods[0],
    selectMethod: (method: PayMethod) => usePayMethodStore.setState({ preferredMethod: method }),
  };
}

/** Fetches the signed parameters and hands them to the payment app. */
export function useStartPayment() {
  const { paymentLauncher } = useDeviceServices();
  const queryClient = useQueryClient();

  async function launchPayment(orderId: string, parameters: PaymentParameters): Promise<void> {
    useLaunchResultStore.setState({ [orderId]: undefined });
    const result = await paymentLauncher.launchPayment(orderId, parameters).catch(() => 'failed' as const);
    useLaunchResultStore.setState({ [orderId]: result });
    await queryClient.invalidateQueries();
  }

  return useEndpointMutation(orderEndpoints.payOrder, {
    // Not awaited: the payment app might never return, and polling must start regardless.
    onSuccess: (parameters, { params }) => void launchPayment(params.orderId, parameters),
  });
}

import { statementEndpoints } from '@tandian/contracts';
import { useDeviceServices } from '@/services/deviceServices';
import { useEndpointMutation, useEndpointQuery } from '../api/useEndpoint';

export function useMerchantActivity(merchantId: string) {
  return useEndpointQuery(statementEndpoints.getMerchantActivity, { params: { merchantId } }, { staleTime: 0 });
}

export function useStatement(merchantId: string, endDate: string) {
  return useEndpointQuery(
    statementEndpoints.getStatement,
    { params: { merchantId }, query: { endDate } },
    { staleTime: 0 },
  );
}

export function useExportStatement() {
  const { fileSharing } = useDeviceServices();
  return useEndpointMutation(statementEndpoints.exportStatement, {
    meta: { keepsQueries: true },
    onSuccess: ({ fileName, csv }) => fileSharing.shareTextFile({ name: fileName, mimeType: 'text/csv', text: csv }),
  });
}

import { watchEndpoints } from '@tandian/contracts';
import { useMutation } from '@tanstack/react-query';
import { useCallEndpoint } from './useCallEndpoint';

export function useHandoff() {
  const callEndpoint = useCallEndpoint();
  return useMutation({
    mutationFn: (merchantId: string) => callEndpoint(watchEndpoints.sendWatchHandoff, { body: { merchantId } }),
  });
}

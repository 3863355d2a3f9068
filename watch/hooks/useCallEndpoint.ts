import { type Endpoint, type EndpointInput, type EndpointResponse, SERVER_TIME_HEADER } from '@tandian/contracts';
import axios from 'axios';
import { toRequestError } from '@/http/requestError';
import { recordServerTime } from '@/http/serverClock';
import { useWatchServices } from '../services/watchServices';
import { eraseWatchAccount, useTokenStore } from '../stores/accountStore';

const TIMEOUT_MS = 10_000;

/** A watch token has no refresh, so a call that the server refuses with a 401 erases the account. */
export function useCallEndpoint() {
  const { apiUrl, secureStorage } = useWatchServices();

  return async function callEndpoint<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E> & { query?: object; body?: object },
    signal?: AbortSignal,
  ): Promise<EndpointResponse<E>> {
    const { watchToken } = useTokenStore.getState();
    try {
      const response = await axios.request<EndpointResponse<E>>({
        baseURL: apiUrl,
        method: endpoint.method,
        url: endpoint.path,
        params: input.query,
        data: input.body,
        headers: endpoint.access === 'watch' ? { Authorization: `Bearer ${watchToken}` } : {},
        timeout: TIMEOUT_MS,
        signal,
      });
      if (response.headers[SERVER_TIME_HEADER]) {
        recordServerTime(Number(response.headers[SERVER_TIME_HEADER]));
      }
      return response.data;
    } catch (error) {
      const requestError = toRequestError(error);
      if (requestError.code === 'unauthenticated') {
        await eraseWatchAccount(secureStorage);
      }
      throw requestError;
    }
  };
}

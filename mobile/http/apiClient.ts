import {
  accountEndpoints,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
  PATH_PARAMETER_PATTERN,
  SERVER_TIME_HEADER,
  type Session,
} from '@tandian/contracts';
import { type AxiosRequestConfig, create } from 'axios';
import { RequestError, toRequestError } from './requestError';
import { recordServerTime } from './serverClock';

const TIMEOUT_MS = 10_000;

interface SessionAccessors {
  getSession(): Session | null;
  setSession(session: Session | null): void;
}

export interface ApiClient {
  callEndpoint<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
    signal?: AbortSignal,
  ): Promise<EndpointResponse<E>>;
  /** An authenticated request that is not a JSON endpoint. */
  sendRequest<Data>(config: AxiosRequestConfig): Promise<Data>;
  /** Concurrent callers share one request. Only a refusal by the server ends the session. */
  refreshSession(): Promise<void>;
}

interface RequestParts {
  params?: Record<string, string | number>;
  query?: object;
  headers?: Record<string, string>;
  body?: unknown;
}

function isUnauthenticated(error: unknown): boolean {
  return error instanceof RequestError && error.code === 'unauthenticated';
}

export function createApiClient(baseURL: string, { getSession, setSession }: SessionAccessors): ApiClient {
  const axios = create({ baseURL, timeout: TIMEOUT_MS });
  let pendingRefresh: Promise<void> | null = null;

  async function sendOnce<Data>(config: AxiosRequestConfig, accessToken?: string): Promise<Data> {
    try {
      const headers = { ...config.headers, Authorization: accessToken && `Bearer ${accessToken}` };
      const response = await axios.request<Data>({ ...config, headers });
      if (response.headers[SERVER_TIME_HEADER]) {
        recordServerTime(Number(response.headers[SERVER_TIME_HEADER]));
      }
      return response.data;
    } catch (error) {
      throw toRequestError(error);
    }
  }

  async function rotateTokens(): Promise<void> {
    const refreshToken = getSession()?.refreshToken;
    const request = { method: 'post', url: accountEndpoints.refreshSession.path, data: { refreshToken } };
    const session = await sendOnce<Session>(request).catch((error: unknown) =>
      isUnauthenticated(error) ? null : Promise.reject(error),
    );
    // The user can sign out while the request is in flight.
    if (getSession()?.refreshToken === refreshToken) {
      setSession(session);
    }
  }

  function refreshSession(): Promise<void> {
    pendingRefresh ??= rotateTokens().finally(() => (pendingRefresh = null));
    return pendingRefresh;
  }

  async function sendRequest<Data>(config: AxiosRequestConfig): Promise<Data> {
    const sentSession = getSession();
    try {
      return await sendOnce<Data>(config, sentSession?.accessToken);
    } catch (error) {
      if (!sentSession || !isUnauthenticated(error)) {
        throw error;
      }
      if (getSession()?.accessToken === sentSession.accessToken) {
        await refreshSession();
      }
      const currentSession = getSession();
      // A request is never repeated as another user.
      if (currentSession?.user.id !== sentSession.user.id) {
        throw error;
      }
      return sendOnce<Data>(config, currentSession.accessToken);
    }
  }

  return {
    sendRequest,
    refreshSession,
    callEndpoint(endpoint, input, signal) {
      const { params = {}, query, headers, body } = input as RequestParts;
      const url = endpoint.path.replace(PATH_PARAMETER_PATTERN, (_match, name: string) =>
        encodeURIComponent(String(params[name])),
      );
      return sendRequest({ method: endpoint.method, url, params: query, headers, data: body, signal });
    },
  };
}

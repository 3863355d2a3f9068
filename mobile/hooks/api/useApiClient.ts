import { createContext, use } from 'react';
import type { ApiClient } from '@/http/apiClient';

export const ApiClientContext = createContext<ApiClient | null>(null);

export function useApiClient(): ApiClient {
  const apiClient = use(ApiClientContext);
  if (!apiClient) {
    throw new Error('useApiClient requires an ApiClientContext provider');
  }
  return apiClient;
}

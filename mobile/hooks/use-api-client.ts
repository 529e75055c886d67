import { createContext, use } from 'react';
import type { ApiClient } from '../lib/api/api-client';

export const ApiClientContext = createContext<ApiClient | null>(null);

export function useApiClient(): ApiClient {
  const client = use(ApiClientContext);
  if (!client) throw new Error('useApiClient must be called inside AppProviders.');
  return client;
}

import {AxiosError} from 'axios';
import {createContext, useContext} from 'react';

import type {DeviceServices} from '@/device';

import {type Client, createClient} from './generated/client';

export type ApiClient = Client;

const REQUEST_TIMEOUT_MS = 10_000;

/** Operations that declare bearer security are sent with the stored token, if there is one. */
export function createApiClient({config, network, tokenStorage}: DeviceServices): ApiClient {
  const client = createClient({
    baseURL: config.apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    throwOnError: true,
    auth: async () => (await tokenStorage.getToken()) ?? undefined,
  });
  // On a network with no route to the server, a request would otherwise wait for its timeout.
  client.instance.interceptors.request.use(request => {
    if (!network.isOnline.getValue()) {
      throw new AxiosError('network.isOnline is false.', AxiosError.ERR_NETWORK, request);
    }
    return request;
  });
  return client;
}

export const ApiClientContext = createContext<ApiClient | null>(null);

export function useApiClient(): ApiClient {
  const client = useContext(ApiClientContext);
  if (client === null) {
    throw new Error('useApiClient must be called inside ApiClientContext.');
  }
  return client;
}

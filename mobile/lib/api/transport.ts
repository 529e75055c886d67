import { SECOND_MS } from '@hearthcut/core/durations';
import { SERVER_TIME_HEADER } from '@hearthcut/core/schemas/common';
import {
  AxiosError,
  create,
  isAxiosError,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import { createObservable, type Observable } from '../observable';
import { toApiError } from './api-error';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/** A smaller change in the measured clock offset is network latency. */
const CLOCK_TOLERANCE_MS = 5 * SECOND_MS;

/** Sends HTTP requests, and derives connectivity and the server's clock from their outcomes. */
export interface Transport {
  /** True from a request that could not reach the API until the next response. */
  isOffline: Observable<boolean>;
  /** The server's clock minus the device's. */
  clockOffsetMs: Observable<number>;
  sendRequest<Reply>(config: AxiosRequestConfig): Promise<Reply>;
}

export function createTransport(apiUrl: string): Transport {
  const http = create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  const isOffline = createObservable(false);
  const clockOffsetMs = createObservable(0);

  function recordResponse({ headers }: AxiosResponse): void {
    const offsetMs = Date.parse(String(headers[SERVER_TIME_HEADER])) - Date.now();
    if (Math.abs(offsetMs - clockOffsetMs.getValue()) > CLOCK_TOLERANCE_MS) {
      clockOffsetMs.setValue(offsetMs);
    }
    isOffline.setValue(false);
  }

  async function sendRequest<Reply>(config: AxiosRequestConfig): Promise<Reply> {
    const deadlineMs = Date.now() + (config.timeout ?? REQUEST_TIMEOUT_MS);
    try {
      const response = await http.request<Reply>(config);
      recordResponse(response);
      return response.data;
    } catch (error) {
      if (isAxiosError(error) && error.response) recordResponse(error.response);
      if (toApiError(error).code !== 'offline') throw error;
      // React Native on Android reports a timeout as a network error.
      if (Date.now() >= deadlineMs) throw AxiosError.from(error, AxiosError.ETIMEDOUT);
      isOffline.setValue(true);
      throw error;
    }
  }

  return { isOffline, clockOffsetMs, sendRequest };
}

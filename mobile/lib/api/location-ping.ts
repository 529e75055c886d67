import type { Point } from '@hearthcut/core/geo';
import type { PingResult } from '../../tasks/location-task';
import type { ApiClient } from './api-client';
import { isRefusal, toApiError } from './api-error';

/** Sends a ping over HTTP. It loads the tokens itself, since a headless task starts without them. */
export async function postLocationPing(
  { session, sendRequest }: ApiClient,
  bookingId: string,
  point: Point,
): Promise<PingResult> {
  try {
    if (!session.getCredentials()) await session.restoreTokens();
    await sendRequest({ method: 'POST', url: `/bookings/${bookingId}/location`, data: point });
    return 'sent';
  } catch (error) {
    return isRefusal(toApiError(error)) ? 'refused' : 'failed';
  }
}

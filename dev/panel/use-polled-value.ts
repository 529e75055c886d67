import { SECOND_MS } from '@hearthcut/core/durations';
import type { ApiClient } from '../../mobile/lib/api/api-client';
import { useEffect, useState } from 'react';

const POLL_INTERVAL_MS = 2 * SECOND_MS;

/** Keeps the last value while the API is unreachable, which the app's own banner reports. */
export function usePolledValue<Value>(
  client: ApiClient,
  fetchValue: (client: ApiClient) => Promise<Value>,
  isEnabled: boolean,
): Value | undefined {
  const [value, setValue] = useState<Value>();

  useEffect(() => {
    if (!isEnabled) return undefined;
    const refreshValue = (): void => void fetchValue(client).then(setValue, () => undefined);
    refreshValue();
    const timer = setInterval(refreshValue, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [client, fetchValue, isEnabled]);

  return value;
}

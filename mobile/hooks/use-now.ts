import { SECOND_MS } from '@hearthcut/core/durations';
import { useEffect, useState } from 'react';
import { useAppSelector } from '../store/hooks';

/** The time on the server's clock, updated every `intervalMs`. */
export function useNow(intervalMs = 30 * SECOND_MS): Date {
  const clockOffsetMs = useAppSelector((state) => state.connection.clockOffsetMs);
  const [deviceTimeMs, setDeviceTimeMs] = useState(() => Date.now());

  useEffect(() => {
    const timer = setInterval(() => setDeviceTimeMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return new Date(deviceTimeMs + clockOffsetMs);
}

import { calculateDistanceKm } from '@hearthcut/core/geo';
import { useEffect, useEffectEvent, useState } from 'react';
import { usePreferences } from '../../hooks/use-preferences';
import { useDevice } from '../../lib/device/device-context';
import type { PositionResult } from '../../lib/device/ports';

/** A fix this close to the last one is GPS noise. Keeping the old point keeps its cached results. */
const MIN_MOVEMENT_KM = 0.1;

export type FixStatus = PositionResult['status'] | 'locating';

/** While `isEnabled`, takes one fix and stores it as the `lastPosition` preference. */
export function usePositionFix(isEnabled: boolean): { fixStatus: FixStatus; renewFix: () => void } {
  const { position } = useDevice();
  const [{ lastPosition }, updatePreferences] = usePreferences();
  const [fixStatus, setFixStatus] = useState<FixStatus>('locating');

  const storeResult = useEffectEvent((result: PositionResult) => {
    setFixStatus(result.status);
    if (result.status === 'denied') updatePreferences({ lastPosition: null });
    if (result.status !== 'located') return;
    const hasMoved =
      !lastPosition || calculateDistanceKm(lastPosition, result.point) > MIN_MOVEMENT_KM;
    if (hasMoved) updatePreferences({ lastPosition: result.point });
  });

  const isLocating = isEnabled && fixStatus === 'locating';
  useEffect(() => {
    if (!isLocating) return undefined;
    // A fix that arrives after sign-out must not be stored for the next user.
    let isCurrent = true;
    void position.getCurrentPosition().then((result) => isCurrent && storeResult(result));
    return () => {
      isCurrent = false;
    };
  }, [isLocating, position]);

  return { fixStatus, renewFix: () => setFixStatus('locating') };
}

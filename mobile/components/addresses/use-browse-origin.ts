import type { Point } from '@hearthcut/core/geo';
import type { Address } from '@hearthcut/core/schemas/addresses';
import { usePreferences } from '../../hooks/use-preferences';
import { useAppSelector } from '../../store/hooks';

interface BrowseOrigin {
  /** Undefined when the client browses from the device's position. */
  address: Address | undefined;
  /** True once it is known that no saved address applies. */
  usesPosition: boolean;
  point: Point | null;
  chooseAddress: (address: Address) => void;
  choosePosition: () => void;
}

/** Where the client looks for stylists from. It sends no request of its own. */
export function useBrowseOrigin(): BrowseOrigin {
  const addresses = useAppSelector((state) => state.savedData.addresses);
  const [{ chosenAddressId, isPositionChosen, lastPosition }, updatePreferences] = usePreferences();
  const usesPosition = isPositionChosen || addresses?.length === 0;
  const address = usesPosition
    ? undefined
    : (addresses?.find(({ id }) => id === chosenAddressId) ?? addresses?.[0]);
  return {
    address,
    usesPosition,
    point: usesPosition ? lastPosition : (address ?? null),
    chooseAddress: ({ id }) => updatePreferences({ chosenAddressId: id, isPositionChosen: false }),
    choosePosition: () => updatePreferences({ isPositionChosen: true }),
  };
}

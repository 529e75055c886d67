import type { Address } from '@hearthcut/core/schemas/addresses';
import type { ReactNode } from 'react';
import { ListRow } from '../common/list-row';

interface AddressRowProps {
  address: Address;
  isSelected: boolean;
  onPress: () => void;
}

export function AddressRow({ address, isSelected, onPress }: AddressRowProps): ReactNode {
  return (
    <ListRow
      icon={isSelected ? 'map-marker' : 'map-marker-outline'}
      iconColor={isSelected ? 'accent' : 'secondary'}
      title={address.label}
      subtitle={address.line}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}

import type { Address } from '@hearthcut/core/schemas/addresses';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListAddressesQuery } from '../../store/api/addresses-api';
import { Button } from '../common/button';
import { QueryState } from '../common/query-state';
import { RowGroup } from '../common/row-group';
import { Sheet } from '../common/sheet';
import { RowGroupSkeleton } from '../common/skeleton';
import { Text } from '../common/text';
import { AddressRow } from './address-row';

interface AddressSheetProps extends PropsWithChildren {
  selectedId: string | null | undefined;
  /** Also receives an address that the client adds from the sheet. `onClose` follows it. */
  onSelect: (address: Address) => void;
  onClose: () => void;
}

/** Chooses a saved address or adds one. `children` are further rows, above the saved ones. */
export function AddressSheet({
  selectedId,
  onSelect,
  onClose,
  children,
}: AddressSheetProps): ReactNode {
  const { t } = useTranslation('addresses');
  const query = useListAddressesQuery();
  const [idsBeforeAdding, setIdsBeforeAdding] = useState<string[]>();

  function selectAddress(address: Address): void {
    onSelect(address);
    onClose();
  }

  // The sheet stays mounted under the address form, so it sees the new address join the list.
  const addedAddress =
    idsBeforeAdding && query.currentData?.find(({ id }) => !idsBeforeAdding.includes(id));
  const selectAddedAddress = useEffectEvent(selectAddress);
  useEffect(() => {
    if (addedAddress) selectAddedAddress(addedAddress);
  }, [addedAddress]);

  function openAddressForm(): void {
    setIdsBeforeAdding(query.currentData?.map(({ id }) => id));
    router.push('/client/address');
  }

  if (addedAddress) return null;
  return (
    <Sheet title={t('sheet.title')} onClose={onClose}>
      <QueryState query={query} skeleton={<RowGroupSkeleton rowCount={2} />}>
        {(addresses) =>
          addresses.length > 0 || children ? (
            <RowGroup role="radiogroup" aria-label={t('list.title')}>
              {children}
              {addresses.map((address) => (
                <AddressRow
                  key={address.id}
                  address={address}
                  isSelected={address.id === selectedId}
                  onPress={() => selectAddress(address)}
                />
              ))}
            </RowGroup>
          ) : (
            <Text color="secondary">{t('sheet.empty')}</Text>
          )
        }
      </QueryState>
      <Button
        label={t('add')}
        icon="plus"
        variant="outline"
        requiresNetwork
        onPress={openAddressForm}
      />
    </Sheet>
  );
}

import type { Address } from '@hearthcut/core/schemas/addresses';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useListAddressesQuery } from '../../store/api/addresses-api';
import { Button } from '../common/button';
import { EmptyState } from '../common/empty-state';
import { IconButton } from '../common/icon-button';
import { PinnedFooter } from '../common/pinned-footer';
import { QueryState } from '../common/query-state';
import { RowGroup } from '../common/row-group';
import { DetailScreen } from '../common/screen';
import { ScreenBody } from '../common/screen-body';
import { Text } from '../common/text';
import { AddressRow, AddressRowsSkeleton } from './address-row';
import { useBrowseOrigin } from './use-browse-origin';

function AddressList({ addresses }: { addresses: Address[] }): ReactNode {
  const { t } = useTranslation('addresses');
  const origin = useBrowseOrigin();
  if (addresses.length === 0) {
    return (
      <EmptyState drawing="mapPin" title={t('list.emptyTitle')} message={t('list.emptyMessage')} />
    );
  }
  return (
    <>
      <Text color="secondary">{t('list.hint')}</Text>
      <RowGroup>
        {addresses.map((address) => (
          <View key={address.id} className="flex-row items-center gap-3">
            <View className="flex-1">
              <AddressRow
                address={address}
                isSelected={address.id === origin.address?.id}
                onPress={() => origin.chooseAddress(address)}
              />
            </View>
            <IconButton
              icon="pencil-outline"
              variant="tile"
              label={t('list.edit', { label: address.label })}
              onPress={() => router.push(`/client/address?id=${address.id}`)}
            />
          </View>
        ))}
      </RowGroup>
    </>
  );
}

export function AddressesScreen(): ReactNode {
  const { t } = useTranslation('addresses');
  const query = useListAddressesQuery();
  return (
    <DetailScreen title={t('list.title')}>
      <ScreenBody
        onRefresh={query.refetch}
        footer={
          <PinnedFooter>
            <Button
              label={t('add')}
              icon="plus"
              size="large"
              requiresNetwork
              onPress={() => router.push('/client/address')}
            />
          </PinnedFooter>
        }
      >
        <QueryState query={query} skeleton={<AddressRowsSkeleton />}>
          {(addresses) => <AddressList addresses={addresses} />}
        </QueryState>
      </ScreenBody>
    </DetailScreen>
  );
}

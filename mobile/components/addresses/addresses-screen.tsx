import type { Address } from '@hearthcut/core/schemas/addresses';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useListAddressesQuery } from '../../store/api/addresses-api';
import { Button, type ButtonProps } from '../common/button';
import { EmptyState } from '../common/empty-state';
import { IconButton } from '../common/icon-button';
import { PinnedFooter } from '../common/pinned-footer';
import { QueryState } from '../common/query-state';
import { RowGroup } from '../common/row-group';
import { DetailScreen } from '../common/screen';
import { ScreenBody } from '../common/screen-body';
import { RowGroupSkeleton } from '../common/skeleton';
import { Text } from '../common/text';
import { AddressRow } from './address-row';
import { useBrowseOrigin } from './use-browse-origin';

function AddressList({ addresses }: { addresses: Address[] }): ReactNode {
  const { t } = useTranslation('addresses');
  const origin = useBrowseOrigin();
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
  const addButton: ButtonProps = {
    label: t('add'),
    icon: 'plus',
    requiresNetwork: true,
    onPress: () => router.push('/client/address'),
  };
  const footer = Boolean(query.currentData?.length) && (
    <PinnedFooter>
      <Button size="large" {...addButton} />
    </PinnedFooter>
  );
  return (
    <DetailScreen title={t('list.title')}>
      <ScreenBody onRefresh={query.refetch} footer={footer}>
        <QueryState query={query} skeleton={<RowGroupSkeleton rowCount={2} />}>
          {(addresses) =>
            addresses.length > 0 ? (
              <AddressList addresses={addresses} />
            ) : (
              <EmptyState
                drawing="mapPin"
                title={t('list.emptyTitle')}
                message={t('list.emptyMessage')}
                action={addButton}
              />
            )
          }
        </QueryState>
      </ScreenBody>
    </DetailScreen>
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListAddressesQuery } from '../../store/api/addresses-api';
import { EmptyState } from '../common/empty-state';
import { QueryState } from '../common/query-state';
import { DetailScreen } from '../common/screen';
import { Skeleton, SkeletonBlock } from '../common/skeleton';
import { AddressForm } from './address-form';

function AddressFormSkeleton(): ReactNode {
  return (
    <Skeleton className="px-4">
      <SkeletonBlock className="h-14" />
      <SkeletonBlock className="h-11" />
      <SkeletonBlock className="h-64" />
    </Skeleton>
  );
}

/** Edits the address named by `?id`, or adds one. */
export function AddressScreen(): ReactNode {
  const { t } = useTranslation('addresses');
  const { id } = useLocalSearchParams<{ id?: string }>();
  const query = useListAddressesQuery();
  return (
    <DetailScreen title={t(id ? 'form.editTitle' : 'form.addTitle')}>
      <QueryState query={query} skeleton={<AddressFormSkeleton />}>
        {(addresses) => {
          const address = addresses.find((saved) => saved.id === id);
          if (id && !address) return <EmptyState drawing="mapPin" title={t('form.missing')} />;
          return <AddressForm address={address} isFirstAddress={addresses.length === 0} />;
        }}
      </QueryState>
    </DetailScreen>
  );
}

import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../common/empty-state';
import { FormSkeleton } from '../../common/form-skeleton';
import { QueryState } from '../../common/query-state';
import { DetailScreen } from '../../common/screen';
import { ServiceForm } from './service-form';
import { usePriceListQuery } from './use-price-list-query';

/** Edits the service named by the `id` parameter, or creates one without it. */
export function ServiceScreen(): ReactNode {
  const { t } = useTranslation('business');
  const { id } = useLocalSearchParams<{ id?: string }>();
  const query = usePriceListQuery();
  return (
    <DetailScreen title={t(id ? 'service.editTitle' : 'service.newTitle')}>
      <QueryState query={query} skeleton={<FormSkeleton />}>
        {({ services, travelFeeCents }) => {
          const service = services.find((candidate) => candidate.id === id);
          if (id && !service) return <EmptyState drawing="scissors" title={t('service.missing')} />;
          return <ServiceForm service={service} travelFeeCents={travelFeeCents} />;
        }}
      </QueryState>
    </DetailScreen>
  );
}

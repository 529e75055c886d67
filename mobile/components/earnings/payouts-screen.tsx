import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetEarningsQuery, useListPayoutsInfiniteQuery } from '../../store/api/earnings-api';
import { EmptyState } from '../common/empty-state';
import { PagedList } from '../common/paged-list';
import { DetailScreen } from '../common/screen';
import { ListSkeleton } from '../common/skeleton';
import { PayoutRow } from './payout-row';
import { PayoutTotals } from './payout-totals';

export function PayoutsScreen(): ReactNode {
  const { t } = useTranslation('earnings');
  const query = useListPayoutsInfiniteQuery();
  const { data: summary } = useGetEarningsQuery();
  return (
    <DetailScreen title={t('payouts.title')}>
      <PagedList
        query={query}
        getKey={(payout) => payout.id}
        renderItem={(payout) => <PayoutRow payout={payout} />}
        estimatedItemHeight={66}
        separator="rule"
        header={summary && <PayoutTotals summary={summary} />}
        skeleton={<ListSkeleton rowCount={5} />}
        emptyState={
          <EmptyState
            drawing="wallet"
            title={t('payouts.empty.title')}
            message={t('payouts.empty.message')}
          />
        }
      />
    </DetailScreen>
  );
}

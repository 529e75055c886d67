import type { Balance } from '@hearthcut/core/schemas/admin';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/use-money';
import { useVisitTime } from '../../hooks/use-visit-time';
import { useListBalancesInfiniteQuery } from '../../store/api/admin-api';
import { Avatar } from '../common/avatar';
import { EmptyState } from '../common/empty-state';
import { ListRow } from '../common/list-row';
import { PagedList } from '../common/paged-list';
import { TabScreen } from '../common/screen';
import { SectionHeader } from '../common/section-header';
import { ListSkeleton } from '../common/skeleton';
import { Text } from '../common/text';

function BalanceRow({ balance }: { balance: Balance }): ReactNode {
  const { t } = useTranslation('admin');
  const { formatMoney } = useMoney();
  const { formatDay } = useVisitTime();
  const { stylistId, name, photoUrl, owedCents, lastPayoutAt } = balance;
  return (
    <ListRow
      title={name}
      subtitle={
        lastPayoutAt ? t('payouts.last', { day: formatDay(lastPayoutAt) }) : t('payouts.none')
      }
      leading={<Avatar name={name} photoUrl={photoUrl} />}
      trailing={
        <Text variant="row" color={owedCents > 0 ? 'price' : 'secondary'} isBold>
          {formatMoney(owedCents)}
        </Text>
      }
      onPress={() => router.push(`/admin/balance/${stylistId}`)}
    />
  );
}

export function BalancesScreen(): ReactNode {
  const { t } = useTranslation(['admin', 'common']);
  const query = useListBalancesInfiniteQuery();
  return (
    <TabScreen title={t('common:tabs.payouts')}>
      <PagedList
        query={query}
        getKey={(balance) => balance.stylistId}
        header={<SectionHeader title={t('payouts.owedTitle')} detail={t('payouts.order')} />}
        renderItem={(balance) => <BalanceRow balance={balance} />}
        separator="rule"
        estimatedItemHeight={70}
        skeleton={<ListSkeleton />}
        emptyState={
          <EmptyState
            drawing="wallet"
            title={t('payouts.empty')}
            message={t('payouts.emptyMessage')}
          />
        }
      />
    </TabScreen>
  );
}

import { getWeekStart } from '@hearthcut/core/calendar-dates';
import type { EarningsSummary } from '@hearthcut/core/schemas/earnings';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMoney } from '../../hooks/use-money';
import { useShareFile } from '../../hooks/use-share-file';
import { useVisitTime } from '../../hooks/use-visit-time';
import { useGetEarningsQuery, useGetEarningsWeekQuery } from '../../store/api/earnings-api';
import { Button } from '../common/button';
import { ListRow } from '../common/list-row';
import { QueryState } from '../common/query-state';
import { RowGroup } from '../common/row-group';
import { TabScreen } from '../common/screen';
import { ScreenBody } from '../common/screen-body';
import { SectionHeader } from '../common/section-header';
import { Skeleton, SkeletonBlock, SkeletonRow } from '../common/skeleton';
import { Text } from '../common/text';
import { DayEntries } from './day-entries';
import { PayoutTotals } from './payout-totals';
import { WeekCard } from './week-card';
import { WeekChart } from './week-chart';

const EARNINGS_CSV = {
  url: '/me/earnings.csv',
  name: 'hearthcut-earnings.csv',
  mimeType: 'text/csv',
};

interface EarningsOverviewProps {
  summary: EarningsSummary;
  refetchSummary: () => unknown;
}

function EarningsOverview({ summary, refetchSummary }: EarningsOverviewProps): ReactNode {
  const { t } = useTranslation('earnings');
  const { formatMoney } = useMoney();
  const { shareFile, isSharing } = useShareFile();
  const today = useVisitTime().getToday(summary.timeZone);
  const [selection, setSelection] = useState<{ monday?: string; date?: string }>({});
  const currentMonday = getWeekStart(today);
  const monday = selection.monday ?? currentMonday;
  const weekQuery = useGetEarningsWeekQuery({ date: monday });
  const entries = weekQuery.currentData?.entries;
  const selectedDate =
    selection.date ?? entries?.at(-1)?.date ?? (monday === currentMonday ? today : monday);

  return (
    <ScreenBody onRefresh={() => Promise.all([refetchSummary(), weekQuery.refetch()])}>
      <WeekCard
        monday={monday}
        today={today}
        entries={entries}
        onChangeWeek={(chosenMonday) => setSelection({ monday: chosenMonday })}
      >
        <QueryState
          query={weekQuery}
          skeleton={
            <Skeleton>
              <SkeletonBlock className="h-44" />
            </Skeleton>
          }
        >
          {({ days }) => (
            <WeekChart
              days={days}
              selectedDate={selectedDate}
              onSelect={(date) => setSelection({ monday, date })}
            />
          )}
        </QueryState>
      </WeekCard>
      {entries && (
        <DayEntries
          date={selectedDate}
          entries={entries.filter((entry) => entry.date === selectedDate)}
        />
      )}
      <SectionHeader
        title={t('payouts.title')}
        action={{
          label: t('payouts.seeAll'),
          accessibilityLabel: t('payouts.seeAllLabel'),
          onPress: () => router.push('/business/payouts'),
        }}
      />
      <PayoutTotals summary={summary} />
      <RowGroup>
        <ListRow
          icon="timer-sand"
          title={t('awaiting.title')}
          trailing={
            <Text variant="row" isBold>
              {formatMoney(summary.awaitingCents)}
            </Text>
          }
          onPress={() => router.push('/business/awaiting')}
        />
      </RowGroup>
      <Button
        label={t('export')}
        icon="tray-arrow-down"
        variant="muted"
        onPress={() => shareFile(EARNINGS_CSV)}
        isLoading={isSharing}
        requiresNetwork
      />
    </ScreenBody>
  );
}

export function EarningsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useGetEarningsQuery();
  const skeleton = (
    <ScreenBody>
      <Skeleton>
        <SkeletonBlock className="h-80" />
        <SkeletonRow />
        <SkeletonRow />
        <SkeletonBlock className="h-28" />
      </Skeleton>
    </ScreenBody>
  );
  return (
    <TabScreen title={t('tabs.earnings')}>
      <QueryState query={query} skeleton={skeleton}>
        {(summary) => <EarningsOverview summary={summary} refetchSummary={query.refetch} />}
      </QueryState>
    </TabScreen>
  );
}

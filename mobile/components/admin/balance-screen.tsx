import { payoutInputSchema, type Balance } from '@hearthcut/core/schemas/admin';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMoney } from '../../hooks/use-money';
import {
  useGetBalanceQuery,
  useListStylistPayoutsInfiniteQuery,
  useRecordPayoutMutation,
} from '../../store/api/admin-api';
import { Button } from '../common/button';
import { Card } from '../common/card';
import { Divider } from '../common/divider';
import { EmptyState } from '../common/empty-state';
import { PagedList } from '../common/paged-list';
import { QueryState } from '../common/query-state';
import { DetailScreen } from '../common/screen';
import { ScreenBody } from '../common/screen-body';
import { SectionHeader } from '../common/section-header';
import { ListSkeleton, Skeleton, SkeletonBlock } from '../common/skeleton';
import { Text } from '../common/text';
import { ValueRow } from '../common/value-row';
import { PayoutRow } from '../earnings/payout-row';
import { TransferSheet } from './transfer-sheet';

function BalanceSummary({ balance }: { balance: Balance }): ReactNode {
  const { t } = useTranslation('admin');
  const { formatMoney } = useMoney();
  const [recordPayout] = useRecordPayoutMutation();
  const [isRecording, setIsRecording] = useState(false);
  const { stylistId, name, earnedCents, paidOutCents, owedCents } = balance;

  return (
    <Card variant="raised">
      <ValueRow label={t('payouts.earned')} value={formatMoney(earnedCents)} />
      <ValueRow label={t('payouts.paidOut')} value={formatMoney(paidOutCents)} />
      <Divider />
      <ValueRow label={t('payouts.owed')} value={formatMoney(owedCents)} emphasis="total" />
      {owedCents < 0 && <Text color="secondary">{t('payouts.overpaid')}</Text>}
      {owedCents > 0 && (
        <Button label={t('payouts.record')} onPress={() => setIsRecording(true)} requiresNetwork />
      )}
      {isRecording && (
        <TransferSheet
          title={t('payouts.record')}
          message={t('payouts.recordMessage', { name })}
          fullAmountCents={owedCents}
          noteLabel={t('payouts.reference')}
          noteSchema={payoutInputSchema.shape.reference}
          getSubmitLabel={(amount) => t('payouts.confirm', { amount })}
          onSubmit={({ note, ...transfer }) =>
            recordPayout({ ...transfer, stylistId, reference: note }).unwrap()
          }
          onClose={() => setIsRecording(false)}
        />
      )}
    </Card>
  );
}

export function BalanceScreen(): ReactNode {
  const { t } = useTranslation(['admin', 'common']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const balanceQuery = useGetBalanceQuery(id);
  const payoutsQuery = useListStylistPayoutsInfiniteQuery(id);

  return (
    <DetailScreen title={balanceQuery.currentData?.name ?? t('common:tabs.payouts')}>
      <QueryState
        query={balanceQuery}
        skeleton={
          <ScreenBody>
            <Skeleton>
              <SkeletonBlock className="h-40" />
            </Skeleton>
            <ListSkeleton rowCount={3} />
          </ScreenBody>
        }
      >
        {(balance) => (
          <>
            <View className="gap-3 px-4">
              <BalanceSummary balance={balance} />
              <SectionHeader title={t('payouts.history')} />
            </View>
            <PagedList
              query={payoutsQuery}
              getKey={(payout) => payout.id}
              renderItem={(payout) => <PayoutRow payout={payout} />}
              separator="rule"
              estimatedItemHeight={66}
              skeleton={<ListSkeleton rowCount={3} />}
              emptyState={
                <EmptyState
                  drawing="wallet"
                  title={t('payouts.none')}
                  message={t('payouts.noneMessage')}
                />
              }
            />
          </>
        )}
      </QueryState>
    </DetailScreen>
  );
}

import type { AdminDispute, DisputeListQuery } from '@hearthcut/core/schemas/admin';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMoney } from '../../hooks/use-money';
import { useListDisputesInfiniteQuery } from '../../store/api/admin-api';
import { BookingCardSkeleton } from '../booking-parts/booking-card-frame';
import { PartyRow } from '../booking-parts/party-row';
import { ChipGroup } from '../common/chip-group';
import { EmptyState } from '../common/empty-state';
import { IconButton } from '../common/icon-button';
import { PagedList } from '../common/paged-list';
import { TabScreen } from '../common/screen';
import { BookingSearchSheet } from './booking-search-sheet';
import { DisputeFrame } from './dispute-frame';

const DISPUTE_STATES = ['open', 'closed'] as const;

function DisputeCard({ dispute }: { dispute: AdminDispute }): ReactNode {
  const { t } = useTranslation('admin');
  const { formatMoney } = useMoney();
  const { id, ref, clientName, stylistName, totalCents } = dispute.booking;
  return (
    <DisputeFrame dispute={dispute} onPress={() => router.push(`/admin/booking/${id}`)}>
      <PartyRow
        party={{ name: clientName }}
        subtitle={t('disputes.withStylist', { stylistName })}
        amount={formatMoney(totalCents)}
        amountCaption={ref}
      />
    </DisputeFrame>
  );
}

export function DisputesScreen(): ReactNode {
  const { t } = useTranslation(['admin', 'common']);
  const [state, setState] = useState<DisputeListQuery['state']>('open');
  const [isSearching, setIsSearching] = useState(false);
  const query = useListDisputesInfiniteQuery(state);
  const searchAction = { label: t('search.title'), onPress: () => setIsSearching(true) };

  return (
    <TabScreen
      title={t('common:tabs.disputes')}
      right={<IconButton icon="magnify" {...searchAction} />}
    >
      <View className="px-4 pb-2">
        <ChipGroup
          label={t('common:tabs.disputes')}
          options={DISPUTE_STATES.map((value) => ({ value, label: t(`disputes.${value}.label`) }))}
          value={state}
          onChange={setState}
          layout="segmented"
        />
      </View>
      <PagedList
        query={query}
        getKey={(dispute) => dispute.id}
        renderItem={(dispute) => <DisputeCard dispute={dispute} />}
        estimatedItemHeight={160}
        skeleton={<BookingCardSkeleton />}
        emptyState={
          <EmptyState
            drawing="check"
            title={t(`disputes.${state}.empty`)}
            message={t('disputes.emptyMessage')}
            action={{ ...searchAction, label: t('search.byReference') }}
          />
        }
      />
      {isSearching && <BookingSearchSheet onClose={() => setIsSearching(false)} />}
    </TabScreen>
  );
}

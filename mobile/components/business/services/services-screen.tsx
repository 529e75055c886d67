import { LIMITS } from '@hearthcut/core/limits';
import { calculatePrice, calculateStylistEarnings } from '@hearthcut/core/pricing';
import { SERVICE_CATEGORIES, type Service } from '@hearthcut/core/schemas/services';
import { formatDuration } from '@hearthcut/core/time-format';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMoney } from '../../../hooks/use-money';
import { Button } from '../../common/button';
import { EmptyState } from '../../common/empty-state';
import { ListRow } from '../../common/list-row';
import { PinnedFooter } from '../../common/pinned-footer';
import { QueryState } from '../../common/query-state';
import { RowGroup } from '../../common/row-group';
import { DetailScreen } from '../../common/screen';
import { ScreenBody } from '../../common/screen-body';
import { SectionHeader } from '../../common/section-header';
import { RowGroupSkeleton } from '../../common/skeleton';
import { Text } from '../../common/text';
import { ClashBanner } from '../clash-banner';
import { usePriceListQuery, type PriceList } from './use-price-list-query';

function openNewService(): void {
  router.push('/business/service');
}

function ServiceRow({
  service,
  travelFeeCents,
}: {
  service: Service;
  travelFeeCents: number;
}): ReactNode {
  const { t } = useTranslation('business');
  const { formatShortMoney } = useMoney();
  const price = calculatePrice([service], travelFeeCents);
  return (
    <ListRow
      title={service.name}
      subtitle={t('services.split', {
        total: formatShortMoney(price.totalCents),
        earnings: formatShortMoney(calculateStylistEarnings(price, 0)),
      })}
      trailing={
        <View className="-mr-2 items-end">
          <Text variant="row" color="price" isBold>
            {formatShortMoney(service.priceCents)}
          </Text>
          <Text color="secondary">{formatDuration(service.durationMin)}</Text>
        </View>
      }
      onPress={() => router.push(`/business/service?id=${service.id}`)}
    />
  );
}

function ServiceList({ services, travelFeeCents }: PriceList): ReactNode {
  const { t } = useTranslation(['business', 'common']);
  const { formatShortMoney } = useMoney();
  if (services.length === 0) {
    return (
      <ScreenBody>
        <EmptyState
          drawing="scissors"
          title={t('services.empty.title')}
          message={t('services.empty.message')}
          action={{ label: t('services.add'), icon: 'plus', onPress: openNewService }}
        />
      </ScreenBody>
    );
  }

  const isFull = services.length >= LIMITS.maxServices;
  const groups = SERVICE_CATEGORIES.map((category) => ({
    category,
    members: services.filter((service) => service.category === category),
  })).filter(({ members }) => members.length > 0);
  const footer = (
    <PinnedFooter note={isFull ? t('services.full', { limit: LIMITS.maxServices }) : undefined}>
      <Button
        label={t('services.add')}
        icon="plus"
        size="large"
        onPress={openNewService}
        isDisabled={isFull}
      />
    </PinnedFooter>
  );
  return (
    <ScreenBody footer={footer}>
      <RowGroup variant="form">
        <ListRow
          icon="car-outline"
          title={t('services.travelFee', { amount: formatShortMoney(travelFeeCents) })}
          subtitle={t('services.travelFeeNote')}
          actionLabel={t('common:actions.change')}
          onPress={() => router.push('/business/details')}
        />
      </RowGroup>
      {groups.map(({ category, members }) => (
        <View key={category} className="gap-2">
          <SectionHeader title={t(`common:categories.${category}`)} />
          <RowGroup>
            {members.map((service) => (
              <ServiceRow key={service.id} service={service} travelFeeCents={travelFeeCents} />
            ))}
          </RowGroup>
        </View>
      ))}
    </ScreenBody>
  );
}

export function ServicesScreen(): ReactNode {
  const { t } = useTranslation('business');
  const query = usePriceListQuery();
  const skeleton = (
    <ScreenBody>
      <RowGroupSkeleton rowCount={5} />
    </ScreenBody>
  );
  return (
    <DetailScreen title={t('services.title')}>
      <ClashBanner causes={['service']} />
      <QueryState query={query} skeleton={skeleton}>
        {(priceList) => <ServiceList {...priceList} />}
      </QueryState>
    </DetailScreen>
  );
}

import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../hooks/use-preferences';
import { useListAddressesQuery } from '../../store/api/addresses-api';
import { AddressSheet } from '../addresses/address-sheet';
import { useBrowseOrigin } from '../addresses/use-browse-origin';
import { Banner } from '../common/banner';
import { Button } from '../common/button';
import { EmptyState } from '../common/empty-state';
import { GreetingHeader } from '../common/greeting-header';
import { Icon } from '../common/icon';
import { ListRow } from '../common/list-row';
import { QueryState } from '../common/query-state';
import { Screen } from '../common/screen';
import { ScreenBody } from '../common/screen-body';
import { SkeletonBlock } from '../common/skeleton';
import { Text } from '../common/text';
import { Touchable } from '../common/touchable';
import { BrowseResults, CARD_LAYOUTS } from './browse-results';
import { usePositionFix } from './use-position-fix';

function OriginButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation('browse');
  const { address, point } = useBrowseOrigin();
  const origin = address
    ? t('origin.address', { label: address.label, line: address.line })
    : t(point ? 'origin.position' : 'origin.none');
  return (
    <Touchable
      aria-label={t('origin.change', { origin })}
      onPress={() => onPress()}
      className="-my-2.5 max-w-full flex-row items-center gap-1 self-start"
    >
      <Icon name={point && !address ? 'crosshairs-gps' : 'map-marker'} size={16} color="accent" />
      <Text color="secondary" numberOfLines={1} className="shrink">
        {origin}
      </Text>
      <Icon name="chevron-down" size={18} />
    </Touchable>
  );
}

function HomeSkeleton(): ReactNode {
  const [{ cardSize }] = usePreferences();
  return (
    <>
      <SkeletonBlock className="h-11" />
      <SkeletonBlock isRound className="h-9" />
      {CARD_LAYOUTS[cardSize].skeleton}
    </>
  );
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation('browse');
  const addressesQuery = useListAddressesQuery();
  const { address, usesPosition, point, chooseAddress, choosePosition } = useBrowseOrigin();
  const { fixStatus, renewFix } = usePositionFix(usesPosition);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function browseFromPosition(): void {
    choosePosition();
    renewFix();
    setIsSheetOpen(false);
  }

  const typeAddressAction = {
    label: t('noPosition.action'),
    requiresNetwork: true,
    onPress: () => router.push('/client/address'),
  };
  return (
    <Screen
      header={
        <GreetingHeader>
          <OriginButton onPress={() => setIsSheetOpen(true)} />
        </GreetingHeader>
      }
    >
      {point && usesPosition && fixStatus === 'unavailable' && (
        <Banner
          tone="info"
          icon="crosshairs-question"
          message={t('noPosition.stale')}
          className="mx-4 mb-3"
        >
          <Button variant="muted" {...typeAddressAction} />
        </Banner>
      )}
      {point ? (
        <BrowseResults origin={point} onChangeOrigin={() => setIsSheetOpen(true)} />
      ) : (
        <ScreenBody>
          <QueryState query={addressesQuery} skeleton={<HomeSkeleton />}>
            {() =>
              fixStatus !== 'located' && (
                <EmptyState
                  drawing="mapPin"
                  title={t('noPosition.title')}
                  message={t(`noPosition.${fixStatus}`)}
                  action={typeAddressAction}
                />
              )
            }
          </QueryState>
        </ScreenBody>
      )}
      {isSheetOpen && (
        <AddressSheet
          selectedId={address?.id}
          onSelect={chooseAddress}
          onClose={() => setIsSheetOpen(false)}
        >
          <ListRow
            icon="crosshairs-gps"
            title={t('origin.position')}
            subtitle={t('origin.positionHint')}
            isSelected={usesPosition && point !== null}
            onPress={browseFromPosition}
          />
        </AddressSheet>
      )}
    </Screen>
  );
}

import type { Clash } from '@hearthcut/core/schemas/availability';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useVisitTime } from '../../hooks/use-visit-time';
import { useListClashesQuery } from '../../store/api/business-api';
import { Avatar } from '../common/avatar';
import { Banner } from '../common/banner';
import { ListRow } from '../common/list-row';
import { RowGroup } from '../common/row-group';
import { Sheet } from '../common/sheet';
import { Text } from '../common/text';
import { Touchable } from '../common/touchable';

/** Warns of upcoming bookings that clash for one of `causes`. Put it above the `ScreenBody`. */
export function ClashBanner({ causes }: Pick<Clash, 'causes'>): ReactNode {
  const { t } = useTranslation('business');
  const { formatDayAndTime } = useVisitTime();
  const { data: allClashes = [] } = useListClashesQuery();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const clashes = allClashes.filter((clash) =>
    clash.causes.some((cause) => causes.includes(cause)),
  );
  if (clashes.length === 0) return null;

  function openBooking(bookingId: string): void {
    setIsSheetOpen(false);
    router.push(`/booking/${bookingId}`);
  }

  const title = t('clashes.title', { count: clashes.length });
  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)} aria-label={title} className="mx-4 mb-3">
        <Banner
          tone="warning"
          icon="calendar-alert"
          title={title}
          message={t('clashes.prompt', { count: clashes.length })}
        />
      </Touchable>
      {isSheetOpen && (
        <Sheet title={title} onClose={() => setIsSheetOpen(false)}>
          <Text color="secondary">{t('clashes.advice')}</Text>
          <RowGroup>
            {clashes.map((clash) => (
              <ListRow
                key={clash.bookingId}
                leading={<Avatar name={clash.clientName} />}
                title={`${clash.clientName} · ${formatDayAndTime(clash.startAt, clash.timeZone)}`}
                subtitle={clash.causes.map((cause) => t(`clashes.causes.${cause}`)).join(' · ')}
                onPress={() => openBooking(clash.bookingId)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

import { addDays } from '@hearthcut/core/calendar-dates';
import type { StylistCard } from '@hearthcut/core/schemas/stylists';
import { toWallClock } from '@hearthcut/core/time-format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useVisitTime } from '../../hooks/use-visit-time';
import { IconLine } from '../common/icon-line';

export function NextFreeLine({
  stylist: { nextFreeAt, timeZone },
}: {
  stylist: StylistCard;
}): ReactNode {
  const { t } = useTranslation('browse');
  const { getToday, formatTime, formatDayAndTime } = useVisitTime();

  function describeStart(startAt: string): string {
    const { date } = toWallClock(startAt, timeZone);
    const today = getToday(timeZone);
    const time = formatTime(startAt, timeZone);
    if (date === today) return t('card.nextFreeToday', { time });
    if (date === addDays(today, 1)) return t('card.nextFreeTomorrow', { time });
    return t('card.nextFree', { time: formatDayAndTime(startAt, timeZone) });
  }

  return nextFreeAt ? (
    <IconLine icon="clock-outline" color="go" isBold>
      {describeStart(nextFreeAt)}
    </IconLine>
  ) : (
    <IconLine icon="clock-remove-outline" color="secondary">
      {t('card.fullyBooked')}
    </IconLine>
  );
}

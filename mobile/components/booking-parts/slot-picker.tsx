import { addMilliseconds, MINUTE_MS } from '@hearthcut/core/durations';
import type { Slots } from '@hearthcut/core/schemas/availability';
import { formatDate } from '@hearthcut/core/time-format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useVisitTime } from '../../hooks/use-visit-time';
import { Banner } from '../common/banner';
import { SectionHeader } from '../common/section-header';
import { Skeleton, SkeletonBlock } from '../common/skeleton';
import { DayStrip } from './day-strip';
import { COLUMN_COUNT, TimeGrid } from './time-grid';

export interface SlotSelection {
  /** The picker shows the first day with free times from this date on; null means from today. */
  date: string | null;
  startAt: string | null;
}

/** The selected start, or null once it is no longer among the free times. */
export function getFreeStart(slots: Slots | undefined, { startAt }: SlotSelection): string | null {
  return startAt && slots?.days.some(({ starts }) => starts.includes(startAt)) ? startAt : null;
}

interface SlotPickerProps {
  slots: Slots;
  durationMin: number;
  selection: SlotSelection;
  onChange: (selection: SlotSelection) => void;
  /** Controls that jump to a day, shown above the strip. */
  shortcuts?: ReactNode;
  isCollapsible?: boolean;
}

/** A strip of days over a grid of start times, on the stylist's wall clock. */
export function SlotPicker({
  slots: { days, timeZone },
  durationMin,
  selection,
  onChange,
  shortcuts,
  isCollapsible,
}: SlotPickerProps): ReactNode {
  const { t } = useTranslation('booking-parts');
  const { getToday, getZoneLabel, formatVisitTime } = useVisitTime();

  function selectDay(date: string): void {
    onChange({ date, startAt: null });
  }

  const freeDays = days.filter(({ starts }) => starts.length > 0);
  const day = freeDays.find(({ date }) => date >= (selection.date ?? '')) ?? freeDays.at(-1);
  if (!day) {
    return (
      <Banner
        tone="info"
        icon="calendar-remove-outline"
        title={t('slots.none')}
        message={t('slots.noneAdvice')}
      />
    );
  }

  const startAt = day.starts.find((start) => start === selection.startAt);
  const timeDetail = startAt
    ? formatVisitTime({
        startAt,
        endAt: addMilliseconds(new Date(startAt), durationMin * MINUTE_MS),
        timeZone,
      })
    : getZoneLabel(day.starts[0] ?? day.date, timeZone);

  return (
    <View className="gap-2">
      <SectionHeader
        size="small"
        title={t('slots.day')}
        detail={formatDate(day.date, 'monthYear')}
      />
      {shortcuts}
      <DayStrip
        days={days}
        today={getToday(timeZone)}
        selectedDate={day.date}
        onSelect={selectDay}
      />
      <View className="pt-2">
        <SectionHeader size="small" title={t('slots.time')} detail={timeDetail ?? undefined} />
      </View>
      <TimeGrid
        date={day.date}
        starts={day.starts}
        timeZone={timeZone}
        selectedStart={startAt}
        onSelect={(start) => onChange({ date: day.date, startAt: start })}
        isCollapsible={isCollapsible}
      />
    </View>
  );
}

export function SlotPickerSkeleton(): ReactNode {
  return (
    <Skeleton repeatCount={2}>
      <SkeletonBlock className="h-5 w-16" />
      <View className="flex-row gap-2">
        {Array.from({ length: COLUMN_COUNT }, (_, index) => (
          <SkeletonBlock key={index} className="h-14 flex-1" />
        ))}
      </View>
    </Skeleton>
  );
}

import { addDays, getWeekStart } from '@hearthcut/core/calendar-dates';
import { DAYS_PER_WEEK } from '@hearthcut/core/durations';
import { formatDate } from '@hearthcut/core/time-format';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../mobile/components/common/icon-button';
import { PickerSheet } from '../../../mobile/components/common/picker-sheet';
import { Text } from '../../../mobile/components/common/text';
import { clampDate } from '../../../mobile/lib/device/clamp-date';
import type { DatePickerProps } from '../../../mobile/lib/device/ports';
import { FrameDialog } from '../frame-dialog';
import { PickerOption } from './picker-option';

/** Six weeks hold any month, so the sheet keeps its height. */
const CELL_COUNT = 6 * DAYS_PER_WEEK;

function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}

export function DatePicker({
  initialValue,
  minDate,
  maxDate,
  onConfirm,
  ...sheetProps
}: DatePickerProps): ReactElement {
  const [selectedDate, setSelectedDate] = useState(clampDate(initialValue, minDate, maxDate));
  const [monthStart, setMonthStart] = useState(getMonthStart(selectedDate));
  const previousMonthEnd = addDays(monthStart, -1);
  const nextMonthStart = getMonthStart(addDays(monthStart, 31));
  const dates = Array.from({ length: CELL_COUNT }, (_, index) =>
    addDays(getWeekStart(monthStart), index),
  );

  function isOutOfRange(date: string): boolean {
    return clampDate(date, minDate, maxDate) !== date;
  }

  return (
    <FrameDialog label={sheetProps.title} onCancel={sheetProps.onCancel}>
      <PickerSheet {...sheetProps} onConfirm={() => onConfirm(selectedDate)}>
        <View className="flex-row items-center justify-between">
          <IconButton
            icon="chevron-left"
            label="Previous month"
            isDisabled={isOutOfRange(previousMonthEnd)}
            onPress={() => setMonthStart(getMonthStart(previousMonthEnd))}
          />
          <Text variant="row" isBold>
            {formatDate(monthStart, 'monthYear')}
          </Text>
          <IconButton
            icon="chevron-right"
            label="Next month"
            isDisabled={isOutOfRange(nextMonthStart)}
            onPress={() => setMonthStart(nextMonthStart)}
          />
        </View>
        <View aria-hidden className="flex-row">
          {dates.slice(0, DAYS_PER_WEEK).map((date) => (
            <Text key={date} variant="meta" color="secondary" className="flex-1 text-center">
              {formatDate(date, 'weekday')}
            </Text>
          ))}
        </View>
        <View role="radiogroup" aria-label="Day" className="flex-row flex-wrap">
          {dates.map((date) => (
            <PickerOption
              key={date}
              text={String(Number(date.slice(-2)))}
              accessibilityLabel={formatDate(date, 'withYear')}
              columnCount={DAYS_PER_WEEK}
              isSelected={date === selectedDate}
              isDisabled={isOutOfRange(date) || getMonthStart(date) !== monthStart}
              onPress={() => setSelectedDate(date)}
            />
          ))}
        </View>
      </PickerSheet>
    </FrameDialog>
  );
}

import { BOOKING_HORIZON_DAYS } from '@hearthcut/core/booking-horizon';
import { addDays } from '@hearthcut/core/calendar-dates';
import { MINUTES_PER_DAY } from '@hearthcut/core/durations';
import { formatDate, formatMinuteOfDay } from '@hearthcut/core/time-format';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useVisitTime } from '../../hooks/use-visit-time';
import { useDevice } from '../../lib/device/device-context';
import { ChipGroup } from '../common/chip-group';
import { SectionHeader } from '../common/section-header';
import type { Filters } from './filters';

const SUGGESTED_DAY_COUNT = 4;
const SUGGESTED_START_MINS = [9, 12, 15, 18].map((hour) => hour * 60);

type TimeChoice = Pick<Filters, 'date' | 'startMin'>;

/** Puts a value from a picker first, where the row shows it, unless it is already suggested. */
function includeChosen<Value>(suggestions: Value[], chosen: Value | undefined): Value[] {
  return chosen === undefined || suggestions.includes(chosen)
    ? suggestions
    : [chosen, ...suggestions];
}

interface TimeFilterProps extends TimeChoice {
  onChange: (choice: TimeChoice) => void;
}

/** Chooses a day and then, optionally, a start time on it. */
export function TimeFilter({ date, startMin, onChange }: TimeFilterProps): ReactNode {
  const { t } = useTranslation(['browse', 'common']);
  const { DatePicker, TimePicker } = useDevice();
  const { deviceTimeZone, getToday } = useVisitTime();
  const [openPicker, setOpenPicker] = useState<'date' | 'time' | null>(null);
  const today = getToday(deviceTimeZone);

  function changeChoice(choice: TimeChoice): void {
    setOpenPicker(null);
    onChange({ date: choice.date, startMin: choice.date ? choice.startMin : undefined });
  }

  const relativeLabels = [t('common:time.today'), t('common:time.tomorrow')];
  const suggestedDates = Array.from({ length: SUGGESTED_DAY_COUNT }, (_, index) =>
    addDays(today, index),
  );
  const dayOptions = includeChosen(suggestedDates, date).map((value) => {
    const index = suggestedDates.indexOf(value);
    const label = relativeLabels[index] ?? formatDate(value, index >= 0 ? 'weekday' : 'short');
    return { value, label };
  });
  const timeOptions = includeChosen(SUGGESTED_START_MINS, startMin).map((value) => ({
    value,
    label: formatMinuteOfDay(value),
  }));
  const pickerProps = {
    confirmLabel: t('common:actions.done'),
    cancelLabel: t('common:actions.cancel'),
    onCancel: () => setOpenPicker(null),
  };

  return (
    <>
      <View>
        <SectionHeader
          size="small"
          title={t('filters.day')}
          action={{
            label: t('filters.pickDay'),
            icon: 'calendar-month-outline',
            onPress: () => setOpenPicker('date'),
          }}
        />
        <ChipGroup<string | undefined>
          layout="scroll"
          label={t('filters.day')}
          options={[{ value: undefined, label: t('filters.anyDay') }, ...dayOptions]}
          value={date}
          onChange={(value) => changeChoice({ date: value, startMin })}
        />
      </View>
      {date ? (
        <View>
          <SectionHeader
            size="small"
            title={t('filters.time')}
            action={{
              label: t('filters.pickTime'),
              icon: 'clock-outline',
              onPress: () => setOpenPicker('time'),
            }}
          />
          <ChipGroup<number | undefined>
            layout="scroll"
            label={t('filters.time')}
            options={[{ value: undefined, label: t('filters.anyTime') }, ...timeOptions]}
            value={startMin}
            onChange={(value) => changeChoice({ date, startMin: value })}
          />
        </View>
      ) : null}
      {openPicker === 'date' && (
        <DatePicker
          {...pickerProps}
          title={t('filters.pickDay')}
          initialValue={date ?? today}
          minDate={today}
          maxDate={addDays(today, BOOKING_HORIZON_DAYS)}
          onConfirm={(value) => changeChoice({ date: value, startMin })}
        />
      )}
      {openPicker === 'time' && (
        <TimePicker
          {...pickerProps}
          title={t('filters.pickTime')}
          initialValue={startMin ?? MINUTES_PER_DAY / 2}
          onConfirm={(value) => changeChoice({ date, startMin: value })}
        />
      )}
    </>
  );
}

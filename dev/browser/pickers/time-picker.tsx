import { MINUTES_PER_DAY } from '@hearthcut/core/durations';
import { formatMinuteOfDay } from '@hearthcut/core/time-format';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Divider } from '../../../mobile/components/common/divider';
import { PickerSheet } from '../../../mobile/components/common/picker-sheet';
import { TIME_PICKER_STEP_MIN, type TimePickerProps } from '../../../mobile/lib/device/ports';
import { FrameDialog } from '../frame-dialog';
import { PickerOption } from './picker-option';

const HOUR_COLUMN_COUNT = 6;
const HOUR_STARTS_MIN = Array.from({ length: 24 }, (_, hour) => hour * 60);
const MINUTE_OFFSETS = Array.from(
  { length: 60 / TIME_PICKER_STEP_MIN },
  (_, index) => index * TIME_PICKER_STEP_MIN,
);

export function TimePicker({
  initialValue,
  onConfirm,
  ...sheetProps
}: TimePickerProps): ReactElement {
  const [minuteOfDay, setMinuteOfDay] = useState(initialValue % MINUTES_PER_DAY);
  const selectedOffset = minuteOfDay % 60;
  const selectedHourStart = minuteOfDay - selectedOffset;

  return (
    <FrameDialog label={sheetProps.title} onCancel={sheetProps.onCancel}>
      <PickerSheet {...sheetProps} onConfirm={() => onConfirm(minuteOfDay)}>
        <View role="radiogroup" aria-label="Hour" className="flex-row flex-wrap">
          {HOUR_STARTS_MIN.map((hourStart) => (
            <PickerOption
              key={hourStart}
              text={formatMinuteOfDay(hourStart).slice(0, 2)}
              columnCount={HOUR_COLUMN_COUNT}
              isSelected={hourStart === selectedHourStart}
              onPress={() => setMinuteOfDay(hourStart + selectedOffset)}
            />
          ))}
        </View>
        <Divider />
        <View role="radiogroup" aria-label="Minutes" className="flex-row">
          {MINUTE_OFFSETS.map((offset) => (
            <PickerOption
              key={offset}
              text={formatMinuteOfDay(selectedHourStart + offset)}
              columnCount={MINUTE_OFFSETS.length}
              isSelected={offset === selectedOffset}
              onPress={() => setMinuteOfDay(selectedHourStart + offset)}
            />
          ))}
        </View>
      </PickerSheet>
    </FrameDialog>
  );
}

import { LIMITS } from '@hearthcut/core/limits';
import type { TimeOff } from '@hearthcut/core/schemas/availability';
import { formatDate } from '@hearthcut/core/time-format';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionHeader } from '../../common/section-header';
import { FutureDatePicker } from './future-date-picker';
import { PickerTile } from './picker-tile';
import { RemovableChips } from './removable-chips';
import { TimeRangeSheet } from './time-range-sheet';
import { formatRange, type TimeRange } from './weekly-rules';

const DEFAULT_RANGE: TimeRange = { startMin: 12 * 60, endMin: 14 * 60 };

interface TimeOffListProps {
  entries: TimeOff[];
  today: string;
  onChange: (entries: TimeOff[]) => void;
}

function formatTimeOff(entry: TimeOff): string {
  return `${formatDate(entry.date, 'short')}, ${formatRange(entry)}`;
}

export function TimeOffList({ entries, today, onChange }: TimeOffListProps): ReactNode {
  const { t } = useTranslation('business');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [date, setDate] = useState(today);

  function chooseDate(chosenDate: string): void {
    setIsPickerOpen(false);
    setDate(chosenDate);
  }

  function addEntry(range: TimeRange): void {
    const entry = { ...range, date };
    const isDuplicate = entries.map(formatTimeOff).includes(formatTimeOff(entry));
    setIsSheetOpen(false);
    if (!isDuplicate) onChange([...entries, entry]);
  }

  return (
    <View className="mt-1 gap-1">
      <SectionHeader
        title={t('timeOff.title')}
        action={{
          label: t('timeOff.add'),
          icon: 'plus',
          onPress: () => setIsSheetOpen(true),
          isDisabled: entries.length >= LIMITS.maxTimeOffRanges,
        }}
      />
      <RemovableChips
        items={entries}
        getLabel={formatTimeOff}
        emptyText={t('timeOff.empty')}
        onChange={onChange}
      />
      {isSheetOpen && (
        <TimeRangeSheet
          title={t('timeOff.add')}
          initialRange={DEFAULT_RANGE}
          onConfirm={addEntry}
          onClose={() => setIsSheetOpen(false)}
        >
          <PickerTile
            label={t('timeOff.date')}
            value={formatDate(date, 'long')}
            onPress={() => setIsPickerOpen(true)}
          />
        </TimeRangeSheet>
      )}
      {isPickerOpen && (
        <FutureDatePicker
          title={t('timeOff.date')}
          today={today}
          initialValue={date}
          onConfirm={chooseDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

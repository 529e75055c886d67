import { addDays } from '@hearthcut/core/calendar-dates';
import { formatDate } from '@hearthcut/core/time-format';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionHeader } from '../../common/section-header';
import { FutureDatePicker } from './future-date-picker';
import { RemovableChips } from './removable-chips';

interface BlockedDatesProps {
  dates: string[];
  today: string;
  onChange: (dates: string[]) => void;
}

export function BlockedDates({ dates, today, onChange }: BlockedDatesProps): ReactNode {
  const { t } = useTranslation('business');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [suggestedDate, setSuggestedDate] = useState(today);

  function blockDate(date: string): void {
    setIsPickerOpen(false);
    // A holiday is a run of dates, so the picker next opens on the following day.
    setSuggestedDate(addDays(date, 1));
    onChange([...new Set([...dates, date])].sort());
  }

  return (
    <View className="mt-1 gap-1">
      <SectionHeader
        title={t('blackouts.title')}
        action={{ label: t('blackouts.add'), icon: 'plus', onPress: () => setIsPickerOpen(true) }}
      />
      <RemovableChips
        items={dates}
        getLabel={(date) => formatDate(date, 'short')}
        emptyText={t('blackouts.empty')}
        onChange={onChange}
      />
      {isPickerOpen && (
        <FutureDatePicker
          title={t('blackouts.pick')}
          today={today}
          initialValue={suggestedDate}
          onConfirm={blockDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

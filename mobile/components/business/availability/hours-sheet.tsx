import type { AvailabilityRule } from '@hearthcut/core/schemas/availability';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Switch } from '../../common/switch';
import { Text } from '../../common/text';
import { TimeRangeSheet } from './time-range-sheet';
import { getDayRules, replaceDayRanges, suggestNextRange, type TimeRange } from './weekly-rules';

interface HoursSheetProps {
  dayName: string;
  weekday: number;
  rules: AvailabilityRule[];
  /** The index among the day's ranges. One past the last adds a range. */
  rangeIndex: number;
  onChange: (rules: AvailabilityRule[]) => void;
  onClose: () => void;
}

export function HoursSheet({
  dayName,
  weekday,
  rules,
  rangeIndex,
  onChange,
  onClose,
}: HoursSheetProps): ReactNode {
  const { t } = useTranslation('business');
  const [isForEveryWorkingDay, setIsForEveryWorkingDay] = useState(false);
  const dayRules = getDayRules(rules, weekday);
  const editedRange = dayRules[rangeIndex];
  const otherRanges = dayRules.filter((rule) => rule !== editedRange);

  function applyRanges(ranges: TimeRange[]): void {
    const isCopied = isForEveryWorkingDay && ranges.length > 0;
    const weekdays = isCopied ? rules.map((rule) => rule.weekday) : [weekday];
    onChange(replaceDayRanges(rules, weekdays, ranges));
    onClose();
  }

  const copyLabel = t('hours.copy', { day: dayName });
  return (
    <TimeRangeSheet
      title={t(editedRange ? 'hours.edit' : 'hours.add', { day: dayName })}
      initialRange={editedRange ?? suggestNextRange(dayRules)}
      onConfirm={(range) => applyRanges([...otherRanges, range])}
      onRemove={editedRange && (() => applyRanges(otherRanges))}
      onClose={onClose}
    >
      <View className="flex-row items-center gap-3">
        <Text className="flex-1">{copyLabel}</Text>
        <Switch label={copyLabel} isOn={isForEveryWorkingDay} onChange={setIsForEveryWorkingDay} />
      </View>
    </TimeRangeSheet>
  );
}

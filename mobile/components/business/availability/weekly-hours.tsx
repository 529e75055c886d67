import { LIMITS } from '@hearthcut/core/limits';
import type { AvailabilityRule } from '@hearthcut/core/schemas/availability';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { IconButton } from '../../common/icon-button';
import { RowGroup } from '../../common/row-group';
import { SectionHeader } from '../../common/section-header';
import { Switch } from '../../common/switch';
import { MAX_FONT_SCALE, Text } from '../../common/text';
import { Touchable } from '../../common/touchable';
import { formatTimeZone } from '../time-zones';
import { HoursSheet } from './hours-sheet';
import { DEFAULT_WORKING_RANGE, formatRange, getDayRules, replaceDayRanges } from './weekly-rules';

const DAY_LABEL_WIDTH = 36;

const DAYS = [
  { weekday: 1, name: 'monday' },
  { weekday: 2, name: 'tuesday' },
  { weekday: 3, name: 'wednesday' },
  { weekday: 4, name: 'thursday' },
  { weekday: 5, name: 'friday' },
  { weekday: 6, name: 'saturday' },
  { weekday: 0, name: 'sunday' },
] as const;

interface RulesProps {
  rules: AvailabilityRule[];
  /** Switching a day back on restores its saved ranges. */
  savedRules: AvailabilityRule[];
  onChange: (rules: AvailabilityRule[]) => void;
}

function WeekdayRow({
  weekday,
  name,
  rules,
  savedRules,
  onChange,
}: RulesProps & (typeof DAYS)[number]): ReactNode {
  const { t } = useTranslation('business');
  const { fontScale } = useWindowDimensions();
  const [openRangeIndex, setOpenRangeIndex] = useState<number | null>(null);
  const dayName = t(`weekdays.${name}.long`);
  const dayRules = getDayRules(rules, weekday);
  const isWorking = dayRules.length > 0;

  function setWorking(isOn: boolean): void {
    const savedRanges = getDayRules(savedRules, weekday);
    const ranges = savedRanges.length > 0 ? savedRanges : [DEFAULT_WORKING_RANGE];
    onChange(replaceDayRanges(rules, [weekday], isOn ? ranges : []));
  }

  return (
    <View role="group" aria-label={dayName} className="flex-row items-start gap-2 py-1">
      <View className="flex-row items-center gap-2">
        <Switch label={t('hours.works', { day: dayName })} isOn={isWorking} onChange={setWorking} />
        <Text
          variant="row"
          color={isWorking ? 'text' : 'secondary'}
          isBold
          style={{ minWidth: DAY_LABEL_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) }}
        >
          {t(`weekdays.${name}.short`)}
        </Text>
      </View>
      <View className="flex-1 flex-row flex-wrap gap-x-1.5">
        {dayRules.map((rule, index) => (
          <Touchable
            key={rule.startMin}
            onPress={() => setOpenRangeIndex(index)}
            className="justify-center py-1"
          >
            <View className="rounded-card bg-field px-2 py-2">
              <Text isBold>{formatRange(rule)}</Text>
            </View>
          </Touchable>
        ))}
        {!isWorking && (
          <Text color="secondary" className="px-2 py-3">
            {t('hours.dayOff')}
          </Text>
        )}
      </View>
      {isWorking && (
        <IconButton
          icon="plus"
          label={t('hours.add', { day: dayName })}
          color="accent"
          onPress={() => setOpenRangeIndex(dayRules.length)}
          isDisabled={rules.length >= LIMITS.maxAvailabilityRules}
          className="-ml-2 -mr-3"
        />
      )}
      {openRangeIndex !== null && (
        <HoursSheet
          dayName={dayName}
          weekday={weekday}
          rules={rules}
          rangeIndex={openRangeIndex}
          onChange={onChange}
          onClose={() => setOpenRangeIndex(null)}
        />
      )}
    </View>
  );
}

export function WeeklyHours({
  timeZone,
  ...rulesProps
}: RulesProps & { timeZone: string }): ReactNode {
  const { t } = useTranslation('business');
  return (
    <View className="gap-2">
      <SectionHeader title={t('hours.title')} detail={formatTimeZone(timeZone)} />
      <RowGroup>
        {DAYS.map((day) => (
          <WeekdayRow key={day.name} {...day} {...rulesProps} />
        ))}
      </RowGroup>
    </View>
  );
}

import type { Slots } from '@hearthcut/core/schemas/availability';
import { formatDate } from '@hearthcut/core/time-format';
import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ChoiceTile } from '../common/choice-tile';

/** How many days stay visible before the selected one. */
const LEADING_DAY_COUNT = 2;

interface DayTileProps {
  date: string;
  /** Replaces the weekday. */
  overline?: string;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: (date: string) => void;
}

/** Memoised so that a day change renders two tiles: the React Compiler caches a list only whole. */
const DayTile = memo(function DayTile({
  date,
  overline,
  isSelected,
  isDisabled,
  onSelect,
}: DayTileProps): ReactNode {
  return (
    <ChoiceTile
      overline={overline ?? formatDate(date, 'weekday')}
      label={String(new Date(date).getUTCDate())}
      accessibilityLabel={formatDate(date, 'long')}
      tone="go"
      isSelected={isSelected}
      isDisabled={isDisabled}
      onPress={() => onSelect(date)}
      className="min-w-13"
    />
  );
});

interface DayStripProps {
  days: Slots['days'];
  today: string;
  selectedDate: string;
  onSelect: (date: string) => void;
}

export function DayStrip({ days, today, selectedDate, onSelect }: DayStripProps): ReactNode {
  const { t } = useTranslation(['booking-parts', 'common']);
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [stripWidth, setStripWidth] = useState(0);

  const selectedIndex = days.findIndex(({ date }) => date === selectedDate);
  const scrollOffset = (Math.max(0, selectedIndex - LEADING_DAY_COUNT) * stripWidth) / days.length;
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
  }, [scrollOffset, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4 grow-0"
      contentContainerClassName="px-4"
    >
      <View
        role="radiogroup"
        aria-label={t('slots.day')}
        onLayout={({ nativeEvent }) => setStripWidth(nativeEvent.layout.width)}
        className="flex-row gap-2"
      >
        {days.map(({ date, starts }) => (
          <DayTile
            key={date}
            date={date}
            overline={date === today ? t('common:time.today') : undefined}
            isSelected={date === selectedDate}
            isDisabled={starts.length === 0}
            onSelect={onSelect}
          />
        ))}
      </View>
    </ScrollView>
  );
}

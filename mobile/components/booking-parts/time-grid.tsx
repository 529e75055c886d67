import { toWallClock } from '@hearthcut/core/time-format';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../common/button';
import { ChoiceTile } from '../common/choice-tile';

export const COLUMN_COUNT = 5;
const COLLAPSED_ROW_COUNT = 2;

/** The row that holds `selectedIndex`, and the row before it or, for the first row, after it. */
function sliceRows(starts: string[], selectedIndex: number, columnCount: number): string[] {
  const firstRow = Math.max(0, Math.floor(selectedIndex / columnCount) - 1);
  return starts.slice(firstRow * columnCount, (firstRow + COLLAPSED_ROW_COUNT) * columnCount);
}

interface TimeGridProps {
  date: string;
  starts: string[];
  timeZone: string;
  selectedStart: string | undefined;
  onSelect: (start: string) => void;
  /** Shortens a long grid once a time is chosen, which brings the content below it into view. */
  isCollapsible?: boolean;
}

export function TimeGrid({
  date,
  starts,
  timeZone,
  selectedStart,
  onSelect,
  isCollapsible = false,
}: TimeGridProps): ReactNode {
  const { t } = useTranslation('booking-parts');
  const { fontScale } = useWindowDimensions();
  const [expandedDate, setExpandedDate] = useState<string>();

  const columnCount = Math.min(COLUMN_COUNT, Math.round(COLUMN_COUNT / fontScale));
  // The button that expands the grid takes a row itself.
  const isLong = starts.length > (COLLAPSED_ROW_COUNT + 1) * columnCount;
  const isCollapsed =
    isCollapsible && isLong && selectedStart !== undefined && expandedDate !== date;
  const visibleStarts = isCollapsed
    ? sliceRows(starts, starts.indexOf(selectedStart), columnCount)
    : starts;

  return (
    <>
      <View role="radiogroup" aria-label={t('slots.time')} className="-m-1 flex-row flex-wrap">
        {visibleStarts.map((start, index) => (
          // Keyed by index, so that a day change relabels the native views instead of replacing them.
          <View key={index} className="p-1" style={{ width: `${Math.floor(100 / columnCount)}%` }}>
            <ChoiceTile
              label={toWallClock(start, timeZone).time}
              labelVariant="body"
              tone="go"
              isSelected={start === selectedStart}
              onPress={() => onSelect(start)}
            />
          </View>
        ))}
      </View>
      {isCollapsed && (
        <Button
          label={t('slots.showAll', { count: starts.length })}
          icon="chevron-down"
          variant="link"
          onPress={() => setExpandedDate(date)}
          className="-mb-3 -mt-1"
        />
      )}
    </>
  );
}

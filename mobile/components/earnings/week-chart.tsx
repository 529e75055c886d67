import type { EarningsWeek } from '@hearthcut/core/schemas/earnings';
import { formatDate } from '@hearthcut/core/time-format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMoney } from '../../hooks/use-money';
import { Text } from '../common/text';
import { Touchable } from '../common/touchable';

const MAX_BAR_HEIGHT = 128;
const MIN_BAR_HEIGHT = 2;

interface WeekChartProps {
  days: EarningsWeek['days'];
  selectedDate: string;
  onSelect: (date: string) => void;
}

export function WeekChart({ days, selectedDate, onSelect }: WeekChartProps): ReactNode {
  const { t } = useTranslation('earnings');
  const { formatMoney, formatShortMoney } = useMoney();
  const maxCents = Math.max(1, ...days.map((day) => day.amountCents));
  return (
    <View role="radiogroup" aria-label={t('week.chart')} className="-mx-2 min-h-44 flex-row">
      {days.every((day) => day.amountCents === 0) && (
        <Text
          color="secondary"
          className="pointer-events-none absolute inset-x-4 top-12 text-center"
        >
          {t('week.empty')}
        </Text>
      )}
      {days.map(({ date, amountCents }) => {
        const isSelected = date === selectedDate;
        const labelColor = isSelected ? 'text' : 'secondary';
        // A column is too narrow for the minor unit.
        const roundedCents = Math.round(amountCents / 100) * 100;
        return (
          <Touchable
            key={date}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${formatDate(date, 'long')}, ${formatMoney(amountCents)}`}
            onPress={() => onSelect(date)}
            className="flex-1 items-center justify-end gap-1"
            // Seven columns of 44 points would overflow the narrowest phones.
            style={{ minWidth: 0 }}
          >
            <Text
              variant="meta"
              color={amountCents < 0 ? 'danger' : labelColor}
              isBold={isSelected}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {formatShortMoney(roundedCents)}
            </Text>
            <View
              className={`w-3/5 rounded-t-photo ${isSelected ? 'bg-accent' : 'bg-outline'}`}
              style={{
                height: Math.max(MIN_BAR_HEIGHT, (amountCents / maxCents) * MAX_BAR_HEIGHT),
              }}
            />
            <Text
              variant="meta"
              color={labelColor}
              isBold={isSelected}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {formatDate(date, 'weekday')}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

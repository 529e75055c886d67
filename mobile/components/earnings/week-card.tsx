import { addDays } from '@hearthcut/core/calendar-dates';
import { DAYS_PER_WEEK } from '@hearthcut/core/durations';
import type { EarningsEntry } from '@hearthcut/core/schemas/earnings';
import { formatDate } from '@hearthcut/core/time-format';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMoney } from '../../hooks/use-money';
import { Card } from '../common/card';
import { Divider } from '../common/divider';
import { IconButton } from '../common/icon-button';
import { Text } from '../common/text';
import { countPaidJobs, splitEarnings, sumEntries } from './entry-totals';

/** "14–20 June", "28 June – 4 July" or, before this year, "1–7 June 2026". */
function formatWeek(monday: string, today: string): string {
  const sunday = addDays(monday, DAYS_PER_WEEK - 1);
  const end = formatDate(sunday, sunday.slice(0, 4) < today.slice(0, 4) ? 'withYear' : 'dayMonth');
  const isOneMonth = monday.slice(0, 7) === sunday.slice(0, 7);
  return isOneMonth
    ? `${Number(monday.slice(8))}–${end}`
    : `${formatDate(monday, 'dayMonth')} – ${end}`;
}

interface WeekCardProps extends PropsWithChildren {
  monday: string;
  today: string;
  /** Undefined until the week has loaded. */
  entries: EarningsEntry[] | undefined;
  onChangeWeek: (monday: string) => void;
}

/** A week's totals and the buttons that change week, around the chart in `children`. */
export function WeekCard({
  monday,
  today,
  entries,
  onChangeWeek,
  children,
}: WeekCardProps): ReactNode {
  const { t } = useTranslation('earnings');
  const { formatMoney, formatShortMoney } = useMoney();
  const nextMonday = addDays(monday, DAYS_PER_WEEK);
  const isCurrentWeek = nextMonday > today;
  return (
    <Card variant="raised" role="group" aria-label={t('week.title')}>
      <View className="-mx-2 flex-row items-center">
        <IconButton
          icon="chevron-left"
          label={t('week.previous')}
          color="accent"
          onPress={() => onChangeWeek(addDays(monday, -DAYS_PER_WEEK))}
        />
        <View aria-live="polite" className="flex-1">
          <Text color="secondary" className="text-center">
            {formatWeek(monday, today)}
            {entries && ` · ${t('paidJobs', { count: countPaidJobs(entries) })}`}
          </Text>
          <Text variant="hero" color={entries ? 'price' : 'secondary'} className="text-center">
            {entries ? formatMoney(sumEntries(entries)) : '–'}
          </Text>
        </View>
        <IconButton
          icon="chevron-right"
          label={t('week.next')}
          color={isCurrentWeek ? 'secondary' : 'accent'}
          onPress={() => onChangeWeek(nextMonday)}
          isDisabled={isCurrentWeek}
        />
      </View>
      {children}
      <Divider className="my-1" />
      <View className="flex-row flex-wrap justify-around gap-2">
        {splitEarnings(entries ?? []).map(({ name, amountCents }) => (
          <View key={name} accessible className="items-center">
            <Text variant="row" color={amountCents < 0 ? 'danger' : 'text'} isBold>
              {entries ? formatShortMoney(amountCents) : '–'}
            </Text>
            <Text variant="meta" color="secondary">
              {t(`parts.${name}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

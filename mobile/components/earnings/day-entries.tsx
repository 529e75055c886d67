import type { EarningsEntry } from '@hearthcut/core/schemas/earnings';
import { formatDate } from '@hearthcut/core/time-format';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMoney } from '../../hooks/use-money';
import { Divider } from '../common/divider';
import { SectionHeader } from '../common/section-header';
import { Text } from '../common/text';
import { EntryRow } from './entry-row';
import { countPaidJobs, sumEntries } from './entry-totals';

export function DayEntries({
  date,
  entries,
}: {
  date: string;
  entries: EarningsEntry[];
}): ReactNode {
  const { t } = useTranslation('earnings');
  const { formatShortMoney } = useMoney();
  const jobCount = t('paidJobs', { count: countPaidJobs(entries) });
  const isEmpty = entries.length === 0;
  return (
    <View>
      <SectionHeader
        title={formatDate(date, 'long')}
        detail={isEmpty ? undefined : `${jobCount} · ${formatShortMoney(sumEntries(entries))}`}
      />
      {isEmpty && (
        <Text color="secondary" className="py-2">
          {t('emptyDay')}
        </Text>
      )}
      {entries.map((entry, index) => (
        <View key={entry.id}>
          {index > 0 && <Divider />}
          <EntryRow entry={entry} />
        </View>
      ))}
    </View>
  );
}

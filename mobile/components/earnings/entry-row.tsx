import type { EarningsEntry } from '@hearthcut/core/schemas/earnings';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMoney } from '../../hooks/use-money';
import { Avatar } from '../common/avatar';
import { Text } from '../common/text';
import { Touchable } from '../common/touchable';

export function EntryRow({
  entry,
  isPaid = true,
}: {
  entry: EarningsEntry;
  isPaid?: boolean;
}): ReactNode {
  const { t } = useTranslation('earnings');
  const { formatShortMoney } = useMoney();
  const { kind, servicesCents, travelCents, tipCents } = entry;
  const visitParts = [
    formatShortMoney(servicesCents),
    travelCents > 0 && t('entry.travel', { amount: formatShortMoney(travelCents) }),
    tipCents > 0 && t('entry.tip', { amount: formatShortMoney(tipCents) }),
  ];
  const paidColor = kind === 'refund' ? 'danger' : 'price';
  return (
    <Touchable
      onPress={() => router.push(`/booking/${entry.bookingId}`)}
      className="flex-row items-center gap-3 py-2"
    >
      <Avatar name={entry.clientName} size={40} />
      <View className="flex-1">
        <Text variant="row" isBold numberOfLines={2}>
          {entry.clientName}
          <Text color="secondary">{` · ${entry.serviceNames.join(', ')}`}</Text>
        </Text>
        <Text color="secondary">
          {kind === 'visit' ? visitParts.filter(Boolean).join(' + ') : t(`entry.${kind}`)}
        </Text>
      </View>
      <Text variant="row" color={isPaid ? paidColor : 'text'} isBold>
        {formatShortMoney(entry.amountCents)}
      </Text>
    </Touchable>
  );
}

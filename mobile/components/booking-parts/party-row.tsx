import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '../common/avatar';
import { Text } from '../common/text';

interface PartyRowProps {
  party: { name: string; photoUrl?: string | null };
  subtitle?: ReactNode;
  /** A formatted price, in lime at the right. */
  amount?: string;
  /** Grey text under `amount`, such as "You earn". */
  amountCaption?: string;
  /** Controls at the right, such as Message and Call. */
  trailing?: ReactNode;
}

export function PartyRow({
  party,
  subtitle,
  amount,
  amountCaption,
  trailing,
}: PartyRowProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={party.name} photoUrl={party.photoUrl} />
      <View className="flex-1">
        <Text variant="row" isBold numberOfLines={2}>
          {party.name}
        </Text>
        {subtitle ? (
          <Text color="secondary" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {amount || amountCaption ? (
        <View className="max-w-[40%] items-end">
          {amount ? (
            <Text variant="row" color="price" isBold>
              {amount}
            </Text>
          ) : null}
          {amountCaption ? (
            <Text color="secondary" className="text-right">
              {amountCaption}
            </Text>
          ) : null}
        </View>
      ) : null}
      {trailing ? <View className="flex-row items-center gap-2">{trailing}</View> : null}
    </View>
  );
}

import { formatPhone } from '@hearthcut/core/phone';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../hooks/use-account';
import { Avatar } from '../common/avatar';
import { Skeleton, SkeletonRow } from '../common/skeleton';
import { Text } from '../common/text';

/** The signed-in user's photo, name and phone. `children` are further lines under the phone. */
export function AccountHeader({ children }: PropsWithChildren): ReactNode {
  const account = useAccount();
  if (!account) {
    return (
      <Skeleton className="py-3.5">
        <SkeletonRow />
      </Skeleton>
    );
  }
  return (
    <View className="flex-row items-center gap-4 py-1">
      <Avatar name={account.name} photoUrl={account.photoUrl} size={72} />
      <View className="flex-1 gap-0.5">
        <Text variant="section">{account.name}</Text>
        <Text color="secondary">{formatPhone(account.phone)}</Text>
        {children}
      </View>
    </View>
  );
}

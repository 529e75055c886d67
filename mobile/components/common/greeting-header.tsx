import { getFirstName } from '@hearthcut/core/names';
import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '../../hooks/use-account';
import { useGetUnreadCountsQuery } from '../../store/api/notifications-api';
import { IconButton } from './icon-button';
import { Text } from './text';

/** The header of each role's first tab. `subtitle` or `children` go under the greeting. */
export function GreetingHeader({
  subtitle,
  children,
}: PropsWithChildren<{ subtitle?: string }>): ReactNode {
  const { t } = useTranslation();
  const name = useAccount()?.name;
  const unreadCount = useGetUnreadCountsQuery().data?.notificationCount ?? 0;
  return (
    <View className="flex-row items-center gap-2 py-2 pl-4 pr-1.5">
      <View className="flex-1">
        <Text role="heading" variant="header" numberOfLines={1}>
          {name ? t('greeting.named', { name: getFirstName(name) }) : t('greeting.unnamed')}
        </Text>
        {subtitle ? <Text color="secondary">{subtitle}</Text> : null}
        {children}
      </View>
      <IconButton
        icon="bell-outline"
        label={unreadCount > 0 ? t('bell.unread', { unreadCount }) : t('bell.label')}
        badgeCount={unreadCount}
        onPress={() => router.push('/inbox')}
      />
    </View>
  );
}

import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../common/badge';
import { Icon, type IconName } from '../common/icon';
import { Text } from '../common/text';
import { Touchable } from '../common/touchable';
import { usePushNotifications } from '../inbox/use-push-notifications';

/** Five labels share the width of the screen. */
const MAX_LABEL_FONT_SCALE = 1.2;

type FilledIconName<Name = IconName> = Name extends `${infer Filled extends IconName}-outline`
  ? Filled
  : never;

interface Tab {
  routeName: string;
  label: string;
  /** An idle tab shows this icon's outline variant. */
  icon: FilledIconName;
  badgeCount?: number;
}

function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: Tab[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-hairline bg-bar"
      style={{ paddingBottom: insets.bottom }}
    >
      {tabs.map(({ routeName, label, icon, badgeCount = 0 }) => {
        const isCurrent = state.routes[state.index]?.name === routeName;
        const color = isCurrent ? 'gold' : 'secondary';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isCurrent}
            aria-label={badgeCount > 0 ? t('tabs.withBadge', { label, badgeCount }) : label}
            onPress={() => navigation.navigate(routeName)}
            className="flex-1 items-center gap-0.5 py-2"
          >
            <Icon name={isCurrent ? icon : `${icon}-outline`} size={26} color={color} />
            <Text
              variant="meta"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            >
              {label}
            </Text>
            <Badge count={badgeCount} className="absolute left-1/2 top-1 ml-1" />
          </Touchable>
        );
      })}
    </View>
  );
}

/** The tab navigator that every role shares. */
export function TabFrame({ tabs }: { tabs: Tab[] }): ReactNode {
  usePushNotifications();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    >
      {tabs.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

import { Icon } from '../../mobile/components/common/icon';
import { Text } from '../../mobile/components/common/text';
import type { ApiClient } from '../../mobile/lib/api/api-client';
import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { fetchLatestCode } from './dev-actions';
import { DevTools } from './dev-tools';
import { usePolledValue } from './use-polled-value';

export function DevPanel({
  client,
  isBeside,
}: {
  client: ApiClient;
  isBeside: boolean;
}): ReactNode {
  const [isExpanded, setIsExpanded] = useState(isBeside);
  const isSignedIn =
    useSyncExternalStore(client.session.subscribe, client.session.getCredentials) !== null;
  const isCodeShown = isExpanded || !isSignedIn;
  const latestCode = usePolledValue(client, fetchLatestCode, isCodeShown);

  return (
    <View className={isBeside ? 'h-full max-h-[844px] w-80' : 'max-h-[60%]'}>
      <View
        role="complementary"
        aria-label="Dev panel"
        className={`shrink bg-field ${isBeside ? 'rounded-dialog py-2' : ''}`}
        style={isBeside ? undefined : { paddingTop: initialWindowMetrics?.insets.top }}
      >
        <Pressable
          role="button"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          className="h-7 flex-row items-center gap-1.5 px-4"
        >
          <Icon name="wrench-outline" size={14} />
          <Text variant="meta" color="secondary" isBold className="flex-1">
            {isSignedIn || isExpanded ? 'Dev panel' : 'Dev panel: demo logins'}
          </Text>
          {isCodeShown && latestCode ? (
            <Text variant="meta" color="secondary">
              Latest code{' '}
              <Text color="price" isBold>
                {latestCode}
              </Text>
            </Text>
          ) : null}
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} />
        </Pressable>
        {isExpanded && (
          <DevTools
            client={client}
            isSignedIn={isSignedIn}
            onSignedIn={() => setIsExpanded(isBeside)}
          />
        )}
      </View>
    </View>
  );
}

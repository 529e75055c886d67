import { useState, type ReactNode } from 'react';
import { Linking, ScrollView, View } from 'react-native';
import { Icon, type IconName } from '../../mobile/components/common/icon';
import { Text } from '../../mobile/components/common/text';
import { Touchable } from '../../mobile/components/common/touchable';
import type { ApiClient } from '../../mobile/lib/api/api-client';
import { toApiError } from '../../mobile/lib/api/api-error';
import type { DemoLogin } from '../demo/demo-logins';
import { fetchDemoLogins, signInAs, skipToNextVisit } from './dev-actions';
import { usePolledValue } from './use-polled-value';

const ROLE_ICONS = {
  client: 'home-heart',
  stylist: 'content-cut',
  admin: 'shield-account-outline',
} as const;

interface ToolRowProps {
  icon: IconName;
  title: string;
  description: string;
  onPress: () => void;
  isDisabled?: boolean;
}

function ToolRow({ icon, title, description, onPress, isDisabled }: ToolRowProps): ReactNode {
  return (
    <Touchable
      disabled={isDisabled}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-card bg-ground px-3 py-2 ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} color="accent" />
      <View className="flex-1">
        <Text isBold>{title}</Text>
        <Text variant="meta" color="secondary">
          {description}
        </Text>
      </View>
    </Touchable>
  );
}

interface DevToolsProps {
  client: ApiClient;
  isSignedIn: boolean;
  onSignedIn: () => void;
}

export function DevTools({ client, isSignedIn, onSignedIn }: DevToolsProps): ReactNode {
  const logins = usePolledValue(client, fetchDemoLogins, true);
  const [isBusy, setIsBusy] = useState(false);
  const [outcome, setOutcome] = useState<string>();

  async function runAction(action: () => Promise<string>): Promise<void> {
    setIsBusy(true);
    setOutcome(await action().catch((error: unknown) => toApiError(error).message));
    setIsBusy(false);
  }

  async function switchUser(login: DemoLogin): Promise<string> {
    const message = await signInAs(client, login);
    onSignedIn();
    return message;
  }

  return (
    <>
      {outcome ? (
        <Text role="status" color="star" className="px-4 pb-2">
          {outcome}
        </Text>
      ) : null}
      <ScrollView contentContainerClassName="gap-2 px-4 pb-3">
        <Text variant="meta" color="secondary">
          Demo stylists are in London and Manchester. Each browser tab has its own sign-in, so open
          a second one to be the other side of a booking.
        </Text>
        {logins?.map((login) => (
          <ToolRow
            key={login.phone}
            icon={ROLE_ICONS[login.role]}
            title={`${login.name} · ${login.role}`}
            description={login.description}
            onPress={() => runAction(() => switchUser(login))}
            isDisabled={isBusy}
          />
        ))}
        <ToolRow
          icon="clock-fast"
          title="Skip to my next visit"
          description="Moves the server’s clock to just before it."
          onPress={() => runAction(() => skipToNextVisit(client))}
          isDisabled={isBusy || !isSignedIn}
        />
        <ToolRow
          icon="open-in-new"
          title="Open the dev console"
          description="Texts, pushes, charges and the clock."
          onPress={() => Linking.openURL(`${client.apiUrl}/dev`)}
        />
      </ScrollView>
    </>
  );
}

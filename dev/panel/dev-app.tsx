import type { AppConfig } from '../../mobile/app-providers';
import { AppRoot } from '../../mobile/app-root';
import { getApiClient } from '../../mobile/lib/api/api-client';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { PHONE_FRAME_ID } from '../browser/frame-dialog';
import { DevPanel } from './dev-panel';
import type { DevSettings } from './dev-settings';

/** A wider window keeps the app at the size of a phone. */
const MAX_PHONE_WIDTH = 480;
const MIN_SIDE_PANEL_WIDTH = 760;

/** The app with the dev panel above it or, in a wide window, beside it. Neither covers the other. */
export function DevApp({ apiUrl, ports, hasPanel }: AppConfig & DevSettings): ReactNode {
  const { width } = useWindowDimensions();
  const isFramed = width > MAX_PHONE_WIDTH;
  const isPanelBeside = width >= MIN_SIDE_PANEL_WIDTH;
  const stackedLayout = isFramed ? 'w-[390px] self-center' : '';
  return (
    <View className="flex-1 bg-hairline">
      <View
        className={`flex-1 ${isPanelBeside ? 'flex-row-reverse items-center justify-center gap-6 p-4' : stackedLayout}`}
      >
        {hasPanel && (
          <DevPanel client={getApiClient(apiUrl, ports.tokenStore)} isBeside={isPanelBeside} />
        )}
        <View
          id={PHONE_FRAME_ID}
          className={`overflow-hidden bg-ground ${isPanelBeside ? 'h-full max-h-[844px] w-[390px] rounded-dialog' : 'flex-1'}`}
        >
          <AppRoot apiUrl={apiUrl} ports={ports} />
        </View>
      </View>
    </View>
  );
}

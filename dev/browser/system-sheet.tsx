import type { ReactElement, ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { View } from 'react-native';
import { Icon } from '../../mobile/components/common/icon';
import { Text } from '../../mobile/components/common/text';
import { Touchable } from '../../mobile/components/common/touchable';
import { FrameDialog } from './frame-dialog';

interface SystemSheetProps {
  title: string;
  subtitle: string;
  onClose: () => void;
  children: ReactNode;
}

/** Stands in for a sheet that the phone draws. It has no access to the app's providers. */
export function SystemSheet({
  title,
  subtitle,
  onClose,
  children,
}: SystemSheetProps): ReactElement {
  return (
    <FrameDialog label={title} onCancel={onClose}>
      <View className="flex-1 justify-end bg-scrim/60 pt-12">
        <View className="shrink overflow-hidden rounded-t-dialog bg-raised">
          <View className="flex-row items-center border-b border-hairline py-3 pl-4 pr-2">
            <View className="flex-1">
              <Text role="heading" variant="header">
                {title}
              </Text>
              <Text variant="meta" color="secondary">
                {subtitle}
              </Text>
            </View>
            <Touchable aria-label="Close" className="items-center justify-center" onPress={onClose}>
              <Icon name="close" size={24} color="text" />
            </Touchable>
          </View>
          {children}
        </View>
      </View>
    </FrameDialog>
  );
}

/** Mounts a sheet in a React root of its own, and resolves when the sheet calls `close`. */
export async function showSystemSheet<Result>(
  renderSheet: (close: (result: Result) => void) => ReactElement,
): Promise<Result> {
  const root = createRoot(document.createElement('div'));
  const result = await new Promise<Result>((resolve) => root.render(renderSheet(resolve)));
  root.unmount();
  return result;
}

import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useBottomInset } from '../../hooks/use-bottom-inset';
import { Text } from './text';

/** Holds a screen's main action above the home indicator. `note` is small print over it. */
export function PinnedFooter({ note, children }: PropsWithChildren<{ note?: string }>): ReactNode {
  const bottomInset = useBottomInset();
  return (
    <View
      className="gap-2 border-t border-hairline bg-ground px-4 pt-3"
      style={{ paddingBottom: bottomInset + spacing.medium }}
    >
      {note ? (
        <Text variant="meta" color="secondary" className="-mt-1 text-center">
          {note}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { spacing } from '../../constants/theme';
import { useBottomInset } from '../../hooks/use-bottom-inset';
import { usePullToRefresh } from '../../hooks/use-pull-to-refresh';

/** Keeps a focused field's error, and a button under it, above the keyboard. */
const FIELD_CLEARANCE = 112;

interface ScreenBodyProps extends PropsWithChildren {
  /** A `PinnedFooter`. It rises with the keyboard. */
  footer?: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => unknown;
}

/** The padded, scrolling content of a screen. It keeps the focused field clear of the keyboard. */
export function ScreenBody({ footer, onRefresh, children }: ScreenBodyProps): ReactNode {
  const bottomInset = useBottomInset();
  const refreshProps = usePullToRefresh(() => onRefresh?.());
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
        style={{ flex: 1 }}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View
          className="grow gap-3 px-4"
          style={{ paddingBottom: (footer ? 0 : bottomInset) + spacing.large }}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

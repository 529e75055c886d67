import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION_DURATION_MS, spacing } from '../../constants/theme';
import { useConfirmDiscard } from '../../hooks/use-discard-guard';
import { IconButton } from './icon-button';
import { Text } from './text';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Turns off swiping down, and asks before closing. */
  hasUnsavedInput?: boolean;
}

const ANIMATION = { duration: MOTION_DURATION_MS };

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});

/** Keeps VoiceOver out of the screen behind, which a phone does not do for `aria-modal`. */
function SheetContainer({ children }: PropsWithChildren): ReactNode {
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

// The library's own background and handle announce themselves as sliders.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return (
    <View
      style={style}
      className="pointer-events-none rounded-t-dialog border-t border-hairline bg-ground"
    />
  );
}

function SheetHandle(): ReactNode {
  return (
    <View className="items-center pb-1 pt-2.5">
      <View className="h-1 w-10 rounded-full bg-outline" />
    </View>
  );
}

function PresentedSheet({
  title,
  onClose,
  hasUnsavedInput = false,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const confirmDiscard = useConfirmDiscard();
  const modalRef = useRef<BottomSheetModal>(null);

  // Null after unmounting, when the library still reports the end of its closing animation.
  const closeHandlerRef = useRef<(() => Promise<void>) | null>(null);
  useLayoutEffect(() => {
    closeHandlerRef.current = async () => {
      if (!hasUnsavedInput || (await confirmDiscard())) onClose();
    };
    return () => {
      closeHandlerRef.current = null;
    };
  });
  const requestClose = useCallback(() => void closeHandlerRef.current?.(), []);

  const unmountedModalRef = useRef<BottomSheetModal>(null);
  useEffect(() => {
    const modal = modalRef.current;
    unmountedModalRef.current = null;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      unmountedModalRef.current = modal;
    };
  }, []);

  // The library ignores an unmount that precedes the opening animation, and opens the sheet anyway.
  function dismissIfUnmounted(snapIndex: number): void {
    if (snapIndex === 0) unmountedModalRef.current?.dismiss();
  }

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [requestClose]);

  // A new function would remount the backdrop. Snapping to index 0 leaves closing to `onPress`.
  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.6}
        pressBehavior={0}
        onPress={requestClose}
      />
    ),
    [requestClose],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      onChange={dismissIfUnmounted}
      onDismiss={requestClose}
      stackBehavior="push"
      enablePanDownToClose={!hasUnsavedInput}
      keyboardBlurBehavior="restore"
      topInset={insets.top + spacing.large}
      animationConfigs={ANIMATION}
      containerComponent={SheetContainer}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          className="gap-3 px-4"
          style={{ paddingBottom: insets.bottom + spacing.large }}
        >
          <View className="-mb-1 flex-row items-center">
            <Text role="heading" variant="section" className="flex-1 py-2">
              {title}
            </Text>
            <IconButton
              icon="close"
              label={t('actions.close')}
              color="secondary"
              onPress={requestClose}
              className="-mr-2.5"
            />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/**
 * A bottom sheet that is open while it is mounted and its screen is focused. It fits its content,
 * scrolls, and rises above the keyboard. `children` render in a portal, outside the screen's contexts.
 */
export function Sheet(props: SheetProps): ReactNode {
  return useIsFocused() ? <PresentedSheet {...props} /> : null;
}

import { Platform, type ScrollViewProps } from 'react-native';

type KeyboardProps = Pick<ScrollViewProps, 'keyboardDismissMode' | 'keyboardShouldPersistTaps'>;

/** Rows take a tap while the keyboard is open, and scrolling dismisses it as each platform does. */
export const LIST_KEYBOARD_PROPS = Platform.select<KeyboardProps>({
  ios: { keyboardDismissMode: 'interactive', keyboardShouldPersistTaps: 'handled' },
  android: { keyboardDismissMode: 'on-drag', keyboardShouldPersistTaps: 'handled' },
});

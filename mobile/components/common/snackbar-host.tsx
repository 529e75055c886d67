import { SECOND_MS } from '@hearthcut/core/durations';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { radii, spacing } from '../../constants/theme';
import { useIosAnnouncement } from '../../hooks/use-ios-announcement';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { snackbarDismissed } from '../../store/snackbar-slice';
import { Icon } from './icon';
import { Text } from './text';

const MESSAGE_DURATION_MS = 3 * SECOND_MS;
const ERROR_DURATION_MS = 6 * SECOND_MS;

/** Clears a tab bar or a pinned button. */
const BOTTOM_MARGIN = 104;

/** Shows the latest message from `useSnackbar`. It never intercepts a touch. */
export function SnackbarHost(): ReactNode {
  const dispatch = useAppDispatch();
  const { message, sequenceNumber } = useAppSelector((state) => state.snackbar);
  useIosAnnouncement(message?.text);
  if (!message) return null;
  return (
    <Snackbar
      key={sequenceNumber}
      visible
      duration={message.isError ? ERROR_DURATION_MS : MESSAGE_DURATION_MS}
      onDismiss={() => dispatch(snackbarDismissed())}
      pointerEvents="none"
      style={{
        marginHorizontal: spacing.large,
        marginBottom: BOTTOM_MARGIN,
        borderRadius: radii.card,
      }}
    >
      <View role={message.isError ? 'alert' : 'status'} className="flex-row items-center gap-3">
        {message.isError ? (
          <Icon name="alert-circle" color="danger" />
        ) : (
          <Icon name="check-circle" color="go" />
        )}
        <Text className="flex-1">{message.text}</Text>
      </View>
    </Snackbar>
  );
}

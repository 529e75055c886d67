import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './button';
import { ButtonRow } from './button-row';
import { Text } from './text';
import { spacing } from '../../constants/theme';

interface PickerSheetProps {
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
}

/** Unlike the kit's Sheet, this has no pan gesture, which would compete with a picker's wheels. */
export function PickerSheet({
  title,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  children,
}: PickerSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-scrim/60">
      <Pressable aria-hidden tabIndex={-1} className="flex-1" onPress={() => onCancel()} />
      <View
        className="gap-3 rounded-t-dialog bg-raised px-4 pt-4"
        style={{ paddingBottom: insets.bottom + spacing.large }}
      >
        <Text role="heading" variant="header">
          {title}
        </Text>
        {children}
        <ButtonRow>
          <Button label={cancelLabel} variant="muted" onPress={onCancel} />
          <Button label={confirmLabel} onPress={onConfirm} />
        </ButtonRow>
      </View>
    </View>
  );
}

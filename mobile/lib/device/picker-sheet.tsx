import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { colors, fontFamilies, fontSizes, radii, spacing } from '../../constants/theme';

interface PickerSheetProps {
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  bottomInset?: number;
  onConfirm: () => void;
  onCancel: () => void;
  children: ReactNode;
}

export function PickerSheet({
  title,
  confirmLabel,
  cancelLabel,
  bottomInset = 0,
  onConfirm,
  onCancel,
  children,
}: PickerSheetProps): ReactElement {
  return (
    <View style={styles.backdrop}>
      <Pressable aria-hidden tabIndex={-1} style={styles.dismissArea} onPress={onCancel} />
      <View style={[styles.sheet, { paddingBottom: bottomInset + spacing.large }]}>
        <Text role="heading" style={styles.title}>
          {title}
        </Text>
        {children}
        <View style={styles.actions}>
          <Pressable role="button" style={styles.button} onPress={onCancel}>
            <Text style={styles.label}>{cancelLabel}</Text>
          </Pressable>
          <Pressable role="button" style={[styles.button, styles.confirm]} onPress={onConfirm}>
            <Text style={[styles.label, { color: colors.ground }]}>{confirmLabel}</Text>
          </Pressable>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: `${colors.scrim}99` },
  dismissArea: { flex: 1 },
  sheet: {
    gap: spacing.medium,
    padding: spacing.large,
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
    backgroundColor: colors.raised,
  },
  title: { ...fontSizes.header, fontFamily: fontFamilies.bold, color: colors.text },
  actions: { flexDirection: 'row', gap: spacing.small },
  button: {
    flex: 1,
    alignItems: 'center',
    padding: spacing.medium,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  confirm: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { ...fontSizes.row, fontFamily: fontFamilies.bold, color: colors.text },
});

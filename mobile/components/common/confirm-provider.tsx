import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { colors, radii } from '../../constants/theme';
import { ConfirmContext, type Confirm, type Confirmation } from '../../hooks/use-confirm';
import { Button } from './button';
import { Text } from './text';

interface PendingConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

const DIALOG_STYLE = {
  backgroundColor: colors.raised,
  borderRadius: radii.dialog,
  maxHeight: '85%',
} as const;

/** Hosts the one dialog that `useConfirm` opens. */
export function ConfirmProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const [pending, setPending] = useState<PendingConfirmation | null>(null);

  const confirm: Confirm = (confirmation) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setPending({ ...confirmation, resolve }));
  };

  function submitAnswer(isConfirmed: boolean): void {
    pending?.resolve(isConfirmed);
    setPending(null);
  }

  return (
    <ConfirmContext value={confirm}>
      {/* Toggling `aria-hidden` on a collapsable view would detach every native screen. */}
      <View collapsable={false} aria-hidden={pending !== null} className="flex-1">
        {children}
      </View>
      {pending && (
        <Portal>
          <Dialog visible onDismiss={() => submitAnswer(false)} style={DIALOG_STYLE}>
            <ScrollView
              role="alertdialog"
              aria-label={pending.title}
              bounces={false}
              contentContainerClassName="gap-2 px-5 pb-5"
            >
              <Text role="heading" variant="section">
                {pending.title}
              </Text>
              {pending.message ? (
                <Text variant="row" color="secondary">
                  {pending.message}
                </Text>
              ) : null}
              <Button
                label={pending.confirmLabel}
                variant={pending.variant}
                onPress={() => submitAnswer(true)}
                className="mt-3"
              />
              <Button
                label={pending.cancelLabel ?? t('actions.notNow')}
                variant="muted"
                onPress={() => submitAnswer(false)}
              />
            </ScrollView>
          </Dialog>
        </Portal>
      )}
    </ConfirmContext>
  );
}

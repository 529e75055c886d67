import { useNavigationContainerRef } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '../lib/navigation';
import { useConfirm } from './use-confirm';
import { useSnackbar } from './use-snackbar';

export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      variant: 'danger',
    });
}

/** Call either function once the input has been saved. */
interface DiscardGuard {
  allowLeaving: () => void;
  /** Goes back without asking, and shows `message` in the snackbar. */
  leaveWithMessage: (message: string) => void;
}

/** Asks before the screen closes with unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  // The screen's own `dispatch` would mark it as the action's source, which a parent stack rejects.
  const navigation = useNavigationContainerRef();
  const confirmDiscard = useConfirmDiscard();
  const { showMessage } = useSnackbar();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isLeavingAllowedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  function allowLeaving(): void {
    isLeavingAllowedRef.current = true;
  }

  function leaveWithMessage(message: string): void {
    showMessage(message);
    allowLeaving();
    goBack();
  }

  return { allowLeaving, leaveWithMessage };
}

import { createContext, use } from 'react';

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Not now". */
  cancelLabel?: string;
  variant?: 'accent' | 'go' | 'danger';
}

export type Confirm = (confirmation: Confirmation) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that opens the confirmation dialog and resolves to the user's answer. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('useConfirm must be called inside ConfirmProvider.');
  return confirm;
}

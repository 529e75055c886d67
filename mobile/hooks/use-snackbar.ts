import { toApiError } from '../lib/api/api-error';
import { useAppDispatch } from '../store/hooks';
import { snackbarShown } from '../store/snackbar-slice';

interface Snackbar {
  showMessage: (text: string) => void;
  /** Takes a user-facing string, or the error of a failed call. */
  showError: (error: unknown) => void;
}

export function useSnackbar(): Snackbar {
  const dispatch = useAppDispatch();
  return {
    showMessage(text) {
      dispatch(snackbarShown({ text, isError: false }));
    },
    showError(error) {
      const text = typeof error === 'string' ? error : toApiError(error).message;
      dispatch(snackbarShown({ text, isError: true }));
    },
  };
}

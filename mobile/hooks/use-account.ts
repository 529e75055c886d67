import type { Account, Role } from '@hearthcut/core/schemas/accounts';
import { useAppSelector } from '../store/hooks';

/** Null only until the first reply after signing in. It sends no request of its own. */
export function useAccount(): Account | null {
  return useAppSelector((state) => state.savedData.account);
}

export function useRole(): Role | null {
  return useAppSelector((state) => state.session.user?.role ?? null);
}

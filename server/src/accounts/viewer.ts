import type { PartyRole, Role } from '@hearthcut/core/schemas/accounts';

/** The signed-in user on whose behalf a use case runs. */
export interface Viewer {
  id: string;
  role: Role;
}

export interface Party extends Viewer {
  role: PartyRole;
}

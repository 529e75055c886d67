import type { PartyRole, Role } from '@hearthcut/core/schemas/accounts';
import type { Page } from '@hearthcut/core/schemas/common';
import type { Session, State, User } from './state';

export const PARTIES: PartyRole[] = ['client', 'stylist'];
export const ALL_ROLES: Role[] = [...PARTIES, 'admin'];

/** `session`, `user` and `role` are undefined on a public route. */
export interface RouteContext<CallerRole extends Role = Role> {
  state: State;
  now: Date;
  session: Session;
  user: User;
  role: CallerRole;
  /** The path's `:id`. */
  id: string;
  query: Record<string, string>;
  body: unknown;
}

export interface Route {
  /** Matches `METHOD /path`. */
  pattern: RegExp;
  access: 'public' | 'signed_in' | Role[];
  handleRequest(context: RouteContext): unknown;
}

/** A handler that returns nothing replies with an empty object. */
export function defineRoute<CallerRole extends Role>(
  methodAndPath: string,
  access: 'public' | 'signed_in' | CallerRole[],
  handleRequest: (context: RouteContext<CallerRole>) => unknown,
): Route {
  const pattern = new RegExp(`^${methodAndPath.replace(':id', '([^/]+)')}$`);
  return { pattern, access, handleRequest };
}

/** The fake returns every list as one page. */
export function toPage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

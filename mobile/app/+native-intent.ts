import { CARD_SETUP_RETURN_URL } from '@hearthcut/core/schemas/payments';

/** Android also delivers the card page's return URL as a deep link, which must not navigate. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.startsWith(CARD_SETUP_RETURN_URL) ? null : path;
}

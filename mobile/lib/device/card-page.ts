import { CARD_SETUP_RETURN_URL } from '@hearthcut/core/schemas/payments';
import { openAuthSessionAsync } from 'expo-web-browser';
import type { CardPagePort } from './ports';

export const cardPage: CardPagePort = {
  async openCardPage(url) {
    // An ephemeral session keeps no cookies, so iOS skips its "wants to sign in" prompt.
    const result = await openAuthSessionAsync(url, CARD_SETUP_RETURN_URL, {
      preferEphemeralSession: true,
    });
    return result.type === 'success' ? 'completed' : 'dismissed';
  },
};

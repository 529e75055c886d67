import type { BrowsePage } from '@hearthcut/core/schemas/stylists';
import { HOME_ADDRESS } from './defaults';
import type { HttpClient } from './http-client';

/** One page of stylists around `HOME_ADDRESS`, unless `query` has another point. */
export function browse(user: HttpClient, query: object = {}): Promise<BrowsePage> {
  const entries = Object.entries({ lat: HOME_ADDRESS.lat, lng: HOME_ADDRESS.lng, ...query })
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, String(value)]);
  return user.get(`/stylists?${new URLSearchParams(entries)}`);
}

export async function browseAllPages(user: HttpClient, query: object = {}) {
  const { items, isCovered, ...firstPage } = await browse(user, query);
  for (let cursor = firstPage.nextCursor; cursor;) {
    const page = await browse(user, { ...query, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return { items, isCovered };
}

export async function browseNames(user: HttpClient, query: object = {}) {
  return (await browseAllPages(user, query)).items.map((card) => card.name);
}

import type { Page } from '@playwright/test';
import type { UserKey } from '../support/gallery-data';

type Step = (page: Page) => Promise<unknown>;

export interface CatalogueEntry {
  /** `group/screen`: the test's title, and its directory under screenshots/. */
  name: string;
  /** Without it, the app is signed out. */
  user?: UserKey;
  /** `:name` stands for one of the ids in gallery-data.ts. */
  path: string;
  /** What to do once the screen has loaded, such as opening a sheet. */
  steps?: Step[];
  /** Text that proves that the intended screen is showing. */
  text: string;
  /** The states that the screen has besides full. */
  states?: ('loading' | 'error' | 'empty')[];
  /** Cuts the network after the steps. */
  isOffline?: boolean;
  /** Grants the location permission. */
  hasLocation?: boolean;
}

export const QUERY_STATES: CatalogueEntry['states'] = ['loading', 'error'];
export const LIST_STATES: CatalogueEntry['states'] = ['loading', 'error', 'empty'];

/** Names each entry after `group` and its key. */
export function defineEntries(
  group: string,
  defaultUser: UserKey | undefined,
  entries: Record<string, Omit<CatalogueEntry, 'name'>>,
): CatalogueEntry[] {
  return Object.entries(entries).map(([key, entry]) => ({
    user: defaultUser,
    ...entry,
    name: `${group}/${key}`,
  }));
}

export function pressButton(name: string | RegExp): Step {
  return (page) => page.getByRole('button', { name, exact: true }).first().click();
}

export function chooseOption(name: string | RegExp): Step {
  return (page) => page.getByRole('radio', { name, exact: true }).last().click();
}

export function fillField(label: string, text: string): Step {
  return (page) => page.getByLabel(label, { exact: true }).fill(text);
}

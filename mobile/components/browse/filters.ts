import type { BrowseQuery } from '@hearthcut/core/schemas/stylists';

/** What the filter sheet edits. */
export type Filters = Pick<BrowseQuery, 'service' | 'maxPrice' | 'date' | 'startMin' | 'sort'>;

export const DEFAULT_FILTERS: Filters = { sort: 'nearest' };

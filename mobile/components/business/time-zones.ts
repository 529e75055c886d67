import { getAllCountries } from 'countries-and-timezones';

export interface TimeZoneMatch {
  timeZone: string;
  country: string;
}

/** "America/New York" */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ');
}

function toSearchKey(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s_]/g, '');
}

/** Matches a zone's name or its country. Hermes has no `Intl.supportedValuesOf` to list the zones. */
export function searchTimeZones(searchText: string): TimeZoneMatch[] {
  const searchKey = toSearchKey(searchText);
  // IANA lists many capitals, such as Europe/Amsterdam, only as deprecated links.
  return Object.values(getAllCountries({ deprecated: true }))
    .flatMap(({ name, timezones }) => timezones.map((timeZone) => ({ timeZone, country: name })))
    .filter(({ timeZone }) => timeZone.includes('/'))
    .filter(({ timeZone, country }) =>
      [timeZone, country].some((name) => toSearchKey(name).includes(searchKey)),
    );
}

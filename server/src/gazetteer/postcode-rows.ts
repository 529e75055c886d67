import type { Point } from '@hearthcut/core/geo';

/** Accepted header names, in order of preference. The first of each is the ONS directory's. */
const HEADER_NAMES = {
  postcode: ['pcds', 'pcd', 'postcode', 'post code', 'postal code'],
  latitude: ['lat', 'latitude'],
  longitude: ['long', 'longitude', 'lng', 'lon'],
};
type Column = keyof typeof HEADER_NAMES;
export type ColumnIndexes = Record<Column, number>;

const MAX_DEGREES = { latitude: 90, longitude: 180 };

/** The latitude that the ONS gives a postcode with no position. */
const ONS_MISSING_LATITUDE = 99.999999;

// Looser than the pattern for typed addresses, because the ONS lists codes such as GIR 0AA.
const POSTCODE = /^[A-Z][A-Z\d]{1,3}\d[A-Z]{2}$/;

export interface CsvRow {
  cells: string[];
  lineNumber: number;
}

function normalizeHeader(cell: string): string {
  return cell.replaceAll('"', '').trim().toLowerCase().replaceAll('_', ' ');
}

/** Whether `cells` name at least two of our columns, which a title row would not. */
export function isHeaderRow(cells: string[]): boolean {
  const knownNames = Object.values(HEADER_NAMES).flat();
  return cells.filter((cell) => knownNames.includes(normalizeHeader(cell))).length >= 2;
}

export function findColumnIndexes({ cells, lineNumber }: CsvRow): ColumnIndexes {
  const headers = cells.map(normalizeHeader);

  function findIndex(column: Column): number {
    const header = HEADER_NAMES[column].find((name) => headers.includes(name));
    if (header) return headers.indexOf(header);
    throw new Error(
      `Line ${lineNumber}: the header ${JSON.stringify(cells.join().slice(0, 80))} has no ${column} column. ` +
        `Expected a UTF-8 file with one of: ${HEADER_NAMES[column].join(', ')}.`,
    );
  }

  return {
    postcode: findIndex('postcode'),
    latitude: findIndex('latitude'),
    longitude: findIndex('longitude'),
  };
}

/** Returns null for a postcode with no position, and throws for an invalid value. */
export function parsePostcodeRow(
  { cells, lineNumber }: CsvRow,
  columnIndexes: ColumnIndexes,
): (Point & { code: string }) | null {
  function readCell(column: Column): string {
    return cells[columnIndexes[column]]?.trim() ?? '';
  }

  function rejectCell(column: Column, expected: string): never {
    throw new Error(`Line ${lineNumber}: ${column} "${readCell(column)}" is not ${expected}.`);
  }

  // Degrees are below 1,000, so a comma can only be a decimal mark.
  function readNumber(column: Column): number {
    return Number(readCell(column).replace(',', '.').replace('−', '-') || NaN);
  }

  function parseDegrees(column: 'latitude' | 'longitude'): number {
    const degrees = readNumber(column);
    const max = MAX_DEGREES[column];
    if (Math.abs(degrees) <= max) return degrees;
    return rejectCell(column, `a number from -${max} to ${max}`);
  }

  const code = readCell('postcode').replace(/\s/g, '').toUpperCase();
  if (!POSTCODE.test(code)) rejectCell('postcode', 'a full UK postcode');
  if (!readCell('latitude') && !readCell('longitude')) return null;
  if (readNumber('latitude') === ONS_MISSING_LATITUDE) return null;

  const lat = parseDegrees('latitude');
  const lng = parseDegrees('longitude');
  // Other publishers write 0, 0 for no position.
  return lat === 0 && lng === 0 ? null : { code, lat, lng };
}

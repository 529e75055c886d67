const STREET_SUFFIXES = new Set(
  `alley approach arcade av ave avenue bank boulevard broadway causeway chase circus cl close court
  cres crescent croft ct dale dr drive gardens gate gdns green grove hill lane lea ln mews mount
  parade park pl place quay rd rise road row sq square st strand street terrace vale view walk way
  wharf yard`.split(/\s+/),
);

/** Whether `word`, as returned by `splitWords`, commonly ends the name of a street. */
export function isStreetSuffix(word: string): boolean {
  return STREET_SUFFIXES.has(word);
}

/** Splits into lower-case words, with one spelling for variants such as "St." and "Saint". */
export function splitWords(text: string): string[] {
  const normalizedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{Mark}'‘’]/gu, '')
    .replaceAll('&', ' and ')
    .replace(/\bsaint\b/g, 'st')
    .replace(/\bupon\b/g, 'on');
  return normalizedText.match(/[\p{Letter}\d]+/gu) ?? [];
}

import { isStreetSuffix, splitWords } from './address-words';

const POSTCODE_AREAS =
  `AB AL B BA BB BD BH BL BN BR BS BT CA CB CF CH CM CO CR CT CV CW DA DD DE DG DH DL DN DT DY E EC
  EH EN EX FK FY G GL GU GY HA HD HG HP HR HS HU HX IG IM IP IV JE KA KT KW KY L LA LD LE LL LN LS
  LU M ME MK ML N NE NG NN NP NR NW OL OX PA PE PH PL PO PR RG RH RM S SA SE SG SK SL SM SN SO SP
  SR SS ST SW SY TA TD TF TN TQ TR TS TW UB W WA WC WD WF WN WR WS WV YO ZE`.split(/\s+/);

const AREA = `(?:${POSTCODE_AREAS.join('|')})`;
const FULL_POSTCODE = new RegExp(
  String.raw`\b(${AREA}\s*\d\s*[A-Z\d]?)[\s-]*(\d\s*[A-Z]\s*[A-Z])\b(?!\s+FLOOR)`,
  'g',
);
// Also matches a postcode that stops short, such as "LS1 4".
const OUTWARD_CODE = new RegExp(String.raw`\b(${AREA}\d[A-Z\d]?)\b(?:\s+\d[A-Z]?$)?`, 'g');

// "Flat E2" has the form of an outward code.
const UNIT_NUMBER = /\b(?:APARTMENT|APT|BLOCK|FLAT|PLOT|ROOM|STUDIO|SUITE|UNIT)\.?\s+[A-Z]+\d\w*/g;

interface ExtractedPostcode {
  /** The district, such as "NW1". */
  outwardCode: string | undefined;
  /** The last three characters of a full postcode, such as "8QP". */
  inwardCode: string | undefined;
  remainingText: string;
}

/** A code that comes before the house number or street names a flat, a building or a road. */
function precedesStreet(match: RegExpExecArray): boolean {
  const followingWords = splitWords(match.input.slice(match.index + match[0].length));
  return followingWords.some((word) => /^\d+$/.test(word) || isStreetSuffix(word));
}

/** Finds the last full postcode in `text`, or failing that an outward code on its own. */
export function extractPostcode(text: string): ExtractedPostcode {
  const searchText = text.normalize('NFKC').toUpperCase().replace(UNIT_NUMBER, ',');
  const match =
    [...searchText.matchAll(FULL_POSTCODE)].at(-1) ??
    [...searchText.matchAll(OUTWARD_CODE)].findLast((candidate) => !precedesStreet(candidate));
  return {
    outwardCode: match?.[1]?.replace(/\s/g, ''),
    inwardCode: match?.[2]?.replace(/\s/g, ''),
    remainingText: match ? searchText.replace(match[0], ',') : searchText,
  };
}

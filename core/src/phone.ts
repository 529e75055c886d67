import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

const DEFAULT_REGION = 'GB';

// Contact apps wrap a copied number in invisible direction marks.
const FORMAT_CHARACTERS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Returns the E.164 form of a possible (not necessarily assigned) number, or null. */
export function normalizePhone(text: string): string | null {
  const visibleText = text.normalize('NFKC').replace(FORMAT_CHARACTERS, '');
  const phone = parsePhoneNumberFromString(visibleText, DEFAULT_REGION);
  return phone?.isPossible() && !phone.ext ? phone.number : null;
}

export function formatPhone(e164Phone: string): string {
  const phone = parsePhoneNumberFromString(e164Phone);
  if (!phone) return e164Phone;
  return phone.countryCallingCode === '44' ? phone.formatNational() : phone.formatInternational();
}

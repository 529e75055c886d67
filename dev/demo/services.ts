import type { ServiceInput } from '@hearthcut/core/schemas/services';

const SERVICES = {
  cut: { category: 'womens', name: 'Cut & finish', durationMin: 60 },
  blowDry: { category: 'womens', name: 'Blow-dry', durationMin: 45 },
  curlyCut: { category: 'womens', name: 'Curly cut', durationMin: 75 },
  silkPress: { category: 'womens', name: 'Silk press', durationMin: 90 },
  braids: { category: 'womens', name: 'Braids', durationMin: 150 },
  occasion: { category: 'womens', name: 'Occasion hair', durationMin: 75 },
  balayage: { category: 'colour', name: 'Balayage', durationMin: 180 },
  highlights: { category: 'colour', name: 'Highlights', durationMin: 120 },
  roots: { category: 'colour', name: 'Root colour', durationMin: 90 },
  gloss: { category: 'colour', name: 'Gloss & tone', durationMin: 45 },
  mensCut: { category: 'mens', name: 'Classic cut', durationMin: 45 },
  fade: { category: 'mens', name: 'Skin fade', durationMin: 45 },
  taper: { category: 'mens', name: 'Taper', durationMin: 30 },
  beardTrim: { category: 'beard', name: 'Beard trim', durationMin: 30 },
  beardShape: { category: 'beard', name: 'Hot towel shape', durationMin: 45 },
  kidsCut: { category: 'kids', name: 'Kids’ cut', durationMin: 30 },
  firstCut: { category: 'kids', name: 'First haircut', durationMin: 45 },
} satisfies Record<string, Omit<ServiceInput, 'priceCents'>>;

export type ServiceKey = keyof typeof SERVICES;

/** A stylist's services, with each price in pence. */
export type PriceList = Partial<Record<ServiceKey, number>>;

export function expandPriceList(priceList: PriceList): (ServiceInput & { key: ServiceKey })[] {
  const entries = Object.entries(priceList) as [ServiceKey, number][];
  return entries.map(([key, priceCents]) => ({ ...SERVICES[key], key, priceCents }));
}

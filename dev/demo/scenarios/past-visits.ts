import { calculateDistanceKm } from '@hearthcut/core/geo';
import type { DemoClient, DemoStylist } from '../accounts';
import { schedulePaidVisit } from '../booking-steps';
import { pickCyclically } from '../cycle';
import type { Demo } from '../demo';
import { DEMO_LOGINS } from '../demo-logins';
import { getDayTime } from '../timeline';
import { listReviewTexts } from './review-texts';

const PERIOD_DAYS = 24;
const START_HOURS = [10, 14.5, 11.25, 16, 13];
const TIP_PERCENTS = [10, 15, 0, 10, 20, 10, 15];

/** The demo logins are left out, because their histories are scripted. */
function listCoveredClients(demo: Demo, stylist: DemoStylist): DemoClient[] {
  return Object.values(demo.clients)
    .filter((client) => !DEMO_LOGINS.some((login) => login.phone === client.phone))
    .filter((client) => calculateDistanceKm(stylist.base, client.home) <= stylist.travel.radiusKm);
}

/** A paid, reviewed visit for each of every stylist's ratings, spread over the past weeks. */
export function schedulePastVisits(demo: Demo): void {
  const useCounts = new Map<string[], number>();

  function takeNextText(texts: string[]): string {
    const useCount = useCounts.get(texts) ?? 0;
    useCounts.set(texts, useCount + 1);
    return pickCyclically(texts, useCount);
  }

  for (const [stylistIndex, stylist] of Object.values(demo.stylists).entries()) {
    const clients = listCoveredClients(demo, stylist);
    for (const [visitIndex, rating] of stylist.ratings.entries()) {
      const [service, { category }] = pickCyclically([...stylist.services], visitIndex);
      const candidates = clients.filter((client) => client.categories.includes(category));
      const daysAgo = Math.round(((visitIndex + 0.5) * PERIOD_DAYS) / stylist.ratings.length);
      const variantIndex = stylistIndex + visitIndex;
      schedulePaidVisit(demo, {
        client: pickCyclically(candidates, variantIndex),
        stylist,
        items: [{ service }],
        startAt: getDayTime(demo.timeline, -daysAgo, pickCyclically(START_HOURS, variantIndex)),
        tipPercent: rating < 4 ? 0 : pickCyclically(TIP_PERCENTS, variantIndex),
        review: { rating, text: takeNextText(listReviewTexts(rating, category)) },
      });
    }
  }
}

import type { StylistDecision } from '@hearthcut/core/schemas/admin';
import { decideStylistStatus } from '@hearthcut/server/admin/stylist-decisions';
import { submitSpecimenLicence, type DemoStylist } from '../accounts';
import type { Demo } from '../demo';
import { addMinutes, getDayTime } from '../timeline';

/** Leaves three licences waiting, one rejected, one stylist suspended and the rest approved. */
export function scheduleVetting({ context, timeline, admin, stylists }: Demo): void {
  function scheduleSubmission(stylist: DemoStylist, at: Date): void {
    timeline.scheduleAction(at, () => submitSpecimenLicence(context, stylist));
  }

  function scheduleDecision(stylist: DemoStylist, at: Date, decision: StylistDecision): void {
    timeline.scheduleAction(at, () => decideStylistStatus(context, admin.id, stylist.id, decision));
  }

  const { lena, tom, dele, bianca, ...approvedStylists } = stylists;
  for (const [index, stylist] of Object.values(approvedStylists).entries()) {
    const submittedAt = getDayTime(timeline, -58 + (index % 5), 9 + index / 3);
    scheduleSubmission(stylist, submittedAt);
    scheduleDecision(stylist, addMinutes(submittedAt, 95), { status: 'approved' });
  }

  scheduleSubmission(bianca, getDayTime(timeline, -6, 19));
  scheduleDecision(bianca, getDayTime(timeline, -5, 9.5), {
    status: 'rejected',
    reason: 'This licence has lapsed. Please renew it and send a photo of the new card.',
  });
  scheduleDecision(stylists.vince, getDayTime(timeline, -3, 11), {
    status: 'suspended',
    reason: 'Several clients reported late arrivals and missing equipment.',
  });

  scheduleSubmission(lena, getDayTime(timeline, -1, 16.3));
  scheduleSubmission(tom, addMinutes(timeline.present, -96));
  scheduleSubmission(dele, addMinutes(timeline.present, -29));
}

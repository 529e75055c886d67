import { DomainError } from '@hearthcut/core/errors';
import type { AdminActionType, StylistDecision } from '@hearthcut/core/schemas/admin';
import type { AppContext } from '../context';
import { runInTransaction } from '../database/unit-of-work';
import { notifyUser, type Notification } from '../notifications/notify';
import { lockStylist, type StylistRow } from '../stylists/stylist-rows';
import { logAdminAction } from './admin-log';
import { applySuspensionToBookings } from './suspension';

const NOTIFICATIONS = {
  approve_licence: {
    kind: 'licence_approved',
    title: 'Licence approved',
    body: 'Welcome to Hearthcut. Open the app to see what comes next.',
  },
  reject_licence: {
    kind: 'licence_rejected',
    title: 'Licence not approved',
    body: 'Open the app to see why, and to send it again.',
  },
  suspend_stylist: {
    kind: 'suspended',
    title: 'Account suspended',
    body: 'Clients can’t book you at the moment. Open the app to see why.',
  },
  reinstate_stylist: {
    kind: 'reinstated',
    title: 'Account reinstated',
    body: 'Your suspension has been lifted.',
  },
} satisfies Partial<Record<AdminActionType, Notification>>;

interface DecisionEffect {
  type: keyof typeof NOTIFICATIONS;
  changes: Partial<Pick<StylistRow, 'status' | 'isLicenceVerified'>>;
}

function getDecisionEffect(stylist: StylistRow, status: StylistDecision['status']): DecisionEffect {
  if (stylist.status === 'unsubmitted') throw new DomainError('stylist_status_conflict');
  if (status === 'suspended') return { type: 'suspend_stylist', changes: { status } };
  if (status === 'rejected') {
    if (stylist.status !== 'pending') throw new DomainError('stylist_status_conflict');
    return { type: 'reject_licence', changes: { status } };
  }
  if (stylist.status === 'suspended') {
    // Lifting a suspension must not list a licence that nobody has checked.
    return {
      type: 'reinstate_stylist',
      changes: { status: stylist.isLicenceVerified ? 'approved' : 'pending' },
    };
  }
  return { type: 'approve_licence', changes: { status, isLicenceVerified: true } };
}

export function decideStylistStatus(
  context: AppContext,
  adminId: string,
  stylistId: string,
  { status, reason, expectedSubmittedAt }: StylistDecision,
): Promise<void> {
  return runInTransaction(context, async (work) => {
    const stylist = await lockStylist(work, stylistId);
    if (
      expectedSubmittedAt &&
      Date.parse(expectedSubmittedAt) !== stylist.licenceSubmittedAt?.getTime()
    ) {
      throw new DomainError('stylist_status_conflict');
    }
    if (stylist.status === status) return;

    const { type, changes } = getDecisionEffect(stylist, status);
    work.defer(
      work.db
        .updateTable('stylistProfiles')
        .set({ ...changes, rejectReason: status === 'approved' ? null : reason })
        .where('userId', '=', stylistId)
        .execute(),
    );
    if (status === 'suspended') await applySuspensionToBookings(work, stylistId);
    await logAdminAction(work, { type, adminId, subjectId: stylistId, reason });
    notifyUser(work, stylistId, NOTIFICATIONS[type]);
  });
}

import { chooseOption, defineEntries, LIST_STATES, pressButton, QUERY_STATES } from './entry';

export const ADMIN_ENTRIES = defineEntries('admin', 'admin', {
  licences: { path: '/licences', text: 'Lena Novak', states: LIST_STATES },
  'licence-zoom': {
    path: '/licences',
    steps: [pressButton('Zoom in on the licence')],
    text: 'Pinch',
  },
  'licence-reject': {
    path: '/licences',
    steps: [pressButton('Reject')],
    text: 'Reject this licence',
  },
  'licence-duplicate': { path: '/admin/stylist/:duplicateApplicant', text: 'already in use' },
  disputes: { path: '/disputes', text: 'had to leave', states: LIST_STATES },
  'disputes-closed': { path: '/disputes', steps: [chooseOption('Closed')], text: 'Refunded' },
  booking: { path: '/admin/booking/:disputed', text: 'Timeline', states: QUERY_STATES },
  refund: {
    path: '/admin/booking/:disputed',
    steps: [pressButton(/^Refund/)],
    text: 'can be refunded',
  },
  chat: { path: '/booking/:disputed/chat', text: 'Read-only' },
  stylists: { path: '/stylists', text: '07700', states: LIST_STATES },
  stylist: { path: '/admin/stylist/:stylist', text: 'Licence number', states: QUERY_STATES },
  'stylist-suspend': {
    path: '/admin/stylist/:stylist',
    steps: [pressButton('Suspend')],
    text: 'will be cancelled',
  },
  'stylist-suspended': { path: '/admin/stylist/:suspendedStylist', text: 'Reinstate' },
  payouts: { path: '/payouts', text: 'Amara Okafor', states: LIST_STATES },
  balance: { path: '/admin/balance/:stylist', text: 'BACS', states: LIST_STATES },
  'record-payout': {
    path: '/admin/balance/:stylist',
    steps: [pressButton('Record a payout')],
    text: 'This moves no money',
  },
  account: { path: '/operator', text: 'Jordan Ellis' },
  log: { path: '/admin/log', text: 'Suspended Vince', states: LIST_STATES },
});

import { chooseOption, defineEntries, LIST_STATES, pressButton, QUERY_STATES } from './entry';

const FORM_PATH = '/client/book/:stylist?serviceId=:cutService';

export const BOOKING_ENTRIES = defineEntries('booking', 'client', {
  form: {
    path: FORM_PATH,
    steps: [chooseOption('Monday 21 June'), chooseOption('15:00')],
    text: 'Free to cancel',
    states: QUERY_STATES,
  },
  'form-services': { path: FORM_PATH, steps: [pressButton('Add service')], text: 'One travel fee' },
  'form-family': { path: FORM_PATH, steps: [pressButton(/^For me/)], text: 'Alfie' },
  'form-colour': { path: '/client/book/:stylist?serviceId=:colourService', text: 'patch test' },
  'form-rebook': { path: '/client/book/:stylist?fromBookingId=:reviewed', text: 'In 4 weeks' },
  confirmation: {
    path: '/client/confirmation/:requested',
    text: 'Request sent',
    states: QUERY_STATES,
  },
  upcoming: { path: '/bookings', text: 'Track visit', states: LIST_STATES },
  past: { path: '/bookings?scope=past', text: 'Unpaid', states: ['empty'] },
  offline: { path: '/bookings?scope=past', isOffline: true, text: 'Reconnect' },
  requested: { path: '/booking/:requested', text: 'Waiting for' },
  confirmed: { path: '/booking/:confirmed', text: 'Move this visit', states: QUERY_STATES },
  move: { path: '/booking/:confirmed/move', text: 'Moving is free', states: QUERY_STATES },
  'move-received': {
    user: 'manchesterClient',
    path: '/booking/:moveProposed',
    text: 'asks to move',
  },
  tracking: { path: '/booking/:onTheWay', text: 'arriving about' },
  'tracking-offline': { path: '/booking/:onTheWay', isOffline: true, text: 'Reconnect' },
  'in-progress': { path: '/booking/:inProgress', text: 'has started' },
  safety: { path: '/booking/:arrived', steps: [pressButton('Safety')], text: 'Call 999' },
  'late-cancel': {
    path: '/booking/:onTheWay',
    steps: [pressButton(/^Cancel/)],
    text: 'Cancelling now costs',
  },
  cancelled: { path: '/booking/:cancelledLate', text: 'You cancelled' },
  declined: { path: '/booking/:declined', text: 'couldn’t take' },
  unpaid: { path: '/booking/:unpaid', text: 'Unpaid' },
  'report-problem': {
    path: '/booking/:unpaid',
    steps: [pressButton('Report a problem'), pressButton('Send report')],
    text: 'Tell us what happened',
  },
  pay: {
    path: '/client/pay/:unpaid',
    steps: [chooseOption(/^10%/)],
    text: 'Tip (10%)',
    states: QUERY_STATES,
  },
  'pay-declined': {
    user: 'manchesterClient',
    path: '/client/pay/:cardDeclined',
    text: 'You haven’t been charged',
  },
  receipt: { path: '/client/receipt/:paid', text: 'Thank you', states: QUERY_STATES },
  'receipt-refunded': { path: '/client/receipt/:refunded', text: 'has been refunded' },
  review: { path: '/client/review/:paid', text: 'How was your visit', states: QUERY_STATES },
});

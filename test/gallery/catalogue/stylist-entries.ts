import { chooseOption, defineEntries, LIST_STATES, pressButton, QUERY_STATES } from './entry';

export const STYLIST_ENTRIES = defineEntries('stylist', 'stylist', {
  today: { path: '/today', hasLocation: true, text: 'Requests', states: LIST_STATES },
  'today-offline': { user: 'workingStylist', path: '/today', isOffline: true, text: 'Reconnect' },
  'today-pending': { user: 'pendingStylist', path: '/today', text: 'Pending review' },
  'today-rejected': { user: 'rejectedStylist', path: '/today', text: 'Resubmit' },
  'today-suspended': { user: 'suspendedStylist', path: '/today', text: 'Account suspended' },
  request: { path: '/booking/:jobRequest', text: 'Reply by' },
  decline: {
    path: '/booking/:jobRequest',
    steps: [pressButton('Decline')],
    text: 'Decline this request?',
  },
  'job-confirmed': { path: '/booking/:confirmedJob', text: 'Add to calendar' },
  'job-location-denied': { path: '/booking/:onTheWay', text: 'Location is off' },
  'job-move-sent': {
    user: 'manchesterStylist',
    path: '/booking/:moveProposed',
    text: 'You asked to move',
  },
  'job-complete': {
    user: 'workingStylist',
    path: '/booking/:inProgress',
    steps: [pressButton('Completed')],
    text: 'Is the job finished?',
  },
  'job-paid': { path: '/booking/:reviewed', text: 'You earned' },
  'safety-report': {
    user: 'workingStylist',
    path: '/booking/:inProgress',
    steps: [pressButton('Safety'), pressButton(/^I had to leave/)],
    text: 'Get somewhere safe',
  },
  schedule: { path: '/schedule', text: 'Imogen', states: LIST_STATES },
  'schedule-past': { path: '/schedule', steps: [chooseOption('Past')], text: 'Earned' },
  messages: { path: '/chats', text: 'The doorbell', states: LIST_STATES },
  chat: { path: '/booking/:onTheWay/chat', text: 'I’m outside' },
  inbox: { path: '/inbox', text: 'Hannah' },
  earnings: { path: '/earnings', text: 'Not yet paid out', states: QUERY_STATES },
  'earnings-none': { user: 'pendingStylist', path: '/earnings', text: 'Nothing came in' },
  'awaiting-payment': { path: '/business/awaiting', text: 'Sophie', states: LIST_STATES },
  payouts: { path: '/business/payouts', text: 'BACS', states: LIST_STATES },
});

export const BUSINESS_ENTRIES = defineEntries('business', 'stylist', {
  profile: { path: '/profile', text: 'Taking bookings' },
  'profile-new': { user: 'newStylist', path: '/profile', text: 'Licence needed' },
  preview: { path: '/stylist/:stylist', text: 'how clients see' },
  details: { path: '/business/details', text: 'Travel fee', states: QUERY_STATES },
  'time-zone': {
    path: '/business/details',
    steps: [pressButton(/follow this clock/)],
    text: 'This phone’s time zone',
  },
  licence: { path: '/business/licence', text: 'Licence verified', states: QUERY_STATES },
  'licence-new': { user: 'newStylist', path: '/business/licence', text: 'Licence needed' },
  services: { path: '/business/services', text: 'Balayage', states: LIST_STATES },
  service: { path: '/business/service?id=:cutService', text: 'You earn', states: QUERY_STATES },
  'service-invalid': {
    path: '/business/service',
    steps: [pressButton('Save service')],
    text: 'Choose a category',
  },
  availability: { path: '/business/availability', text: 'Weekly hours', states: QUERY_STATES },
  'availability-hours': {
    path: '/business/availability',
    steps: [pressButton(/\d\d:\d\d–/)],
    text: 'Monday hours',
  },
  'availability-clash': {
    user: 'manchesterStylist',
    path: '/business/availability',
    steps: [pressButton(/no longer fit/)],
    text: 'Outside your hours',
  },
  portfolio: { path: '/business/portfolio', text: 'Cover', states: LIST_STATES },
  'portfolio-add': {
    path: '/business/portfolio',
    steps: [pressButton('Add photos')],
    text: 'Take a photo',
  },
  clients: { path: '/business/clients', text: 'Notes on Sophie', states: LIST_STATES },
});

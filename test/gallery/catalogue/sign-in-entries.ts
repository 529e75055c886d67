import { chooseOption, defineEntries, fillField, pressButton } from './entry';

export const SIGN_IN_ENTRIES = defineEntries('sign-in', undefined, {
  phone: { path: '/', text: 'Text me a code' },
  code: {
    path: '/sign-in',
    steps: [fillField('Mobile number', '07700 900012'), pressButton('Text me a code')],
    text: 'Enter the 6-digit code',
  },
  setup: {
    user: 'userWithoutRole',
    path: '/setup',
    steps: [chooseOption(/I’m a stylist/)],
    text: 'Welcome to Hearthcut',
  },
  'not-found': { path: '/no-such-screen', text: 'That link leads nowhere' },
});

import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';
import { cardPage } from './card-page';

jest.mock('expo-web-browser');

const CARD_PAGE_URL = 'https://processor.example/setup/1';

test('completes when the page redirects to the return URL', async () => {
  const returnUrl = 'hearthcut://card-saved';
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'success', url: returnUrl });

  expect(await cardPage.openCardPage(CARD_PAGE_URL)).toBe('completed');
  expect(openAuthSessionAsync).toHaveBeenCalledWith(CARD_PAGE_URL, returnUrl, expect.anything());
});

test('is dismissed when the user closes the page', async () => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: WebBrowserResultType.CANCEL });

  expect(await cardPage.openCardPage(CARD_PAGE_URL)).toBe('dismissed');
});

import { expect, type Page } from '@playwright/test';
import type { TestApi } from '../support/test-api';
import { createJpeg, readLatestCode, signIn } from '../support/users';
import { test } from './support/browser-test';

const NEW_PHONE = '+447700900123';

async function requestCode(page: Page, typedPhone: string) {
  await page.getByLabel('Mobile number').fill(typedPhone);
  await page.getByRole('button', { name: 'Text me a code' }).click();
}

async function waitForSentCode(page: Page, api: TestApi, phone: string) {
  await page.getByLabel('6-digit code').waitFor();
  return readLatestCode(api, phone);
}

async function submitSetup(page: Page, roleLabel: string, name: string) {
  await page.getByLabel('Full name').fill(name);
  await page.getByRole('radio', { name: roleLabel }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
}

test('a new client signs in with the texted code, sets up and reaches Home', async ({
  api,
  openApp,
}) => {
  const page = await openApp();
  await requestCode(page, '07700 900123');
  await page.getByLabel('6-digit code').fill(await waitForSentCode(page, api, NEW_PHONE));
  await submitSetup(page, 'I’m a client', 'Nadia Rahman');

  await expect(page.getByRole('heading', { name: 'Hello, Nadia' })).toBeVisible();
  await expect(page).toHaveURL('/home');
});

test('a new stylist is set up with the stylist role and is asked for a licence', async ({
  api,
  openApp,
}) => {
  const user = await signIn(api);
  const page = await openApp(user);
  await submitSetup(page, 'I’m a stylist', 'Lena Novak');

  await expect(page).toHaveURL('/business/licence');
  expect(await user.get('/me')).toMatchObject({ role: 'stylist', name: 'Lena Novak' });
});

test('an impossible phone number shows an error, keeps its text and sends no SMS', async ({
  api,
  openApp,
}) => {
  const page = await openApp();
  await requestCode(page, '+000000000');

  await expect(page.getByRole('alert')).toHaveText(
    'Enter a full mobile number, like 07700 900123.',
  );
  await expect(page.getByLabel('Mobile number')).toHaveValue('+000000000');
  expect((await api.readOutbox()).sms).toEqual([]);
});

test('a returning client can correct a wrong code', async ({ api, client, openApp }) => {
  const page = await openApp();
  await requestCode(page, client.phone);
  const code = await waitForSentCode(page, api, client.phone);

  await page.getByLabel('6-digit code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toHaveText('That code isn’t right, or it has expired.');
  await expect(page.getByLabel('6-digit code')).toHaveValue('');

  await page.getByLabel('6-digit code').fill(code);
  await expect(page.getByRole('heading', { name: 'Hello, Sophie' })).toBeVisible();
});

test('setup names each field that was left empty', async ({ api, openApp }) => {
  const page = await openApp(await signIn(api));
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('alert')).toHaveText([
    'Enter your name.',
    'Choose client or stylist.',
  ]);
});

test('a photo chosen during setup is saved on the account', async ({ api, openApp }) => {
  const user = await signIn(api);
  const page = await openApp(user);
  await page.getByRole('button', { name: 'Add a photo' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from gallery' }).click();
  const file = { name: 'me.jpg', mimeType: 'image/jpeg', buffer: await createJpeg() };
  await (await fileChooser).setFiles(file);

  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
  expect((await user.get('/me')).photoUrl).not.toBeNull();
});

test('a link to another role’s screen opens the user’s own first tab', async ({
  client,
  openApp,
}) => {
  const page = await openApp(client, '/licences');

  await expect(page).toHaveURL('/home');
});

test('tokens that survive a reinstall do not sign the user in', async ({ client, openApp }) => {
  const page = await openApp(client);
  await page.getByRole('heading', { name: 'Hello, Sophie' }).waitFor();

  await page.evaluate(() => localStorage.clear());
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

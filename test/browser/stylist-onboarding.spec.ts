import { expect } from '@playwright/test';
import { HAIRCUT, STYLIST_BASE } from '../support/defaults';
import { createAccount, createPendingStylist, signIn } from '../support/users';
import { test } from './support/browser-test';
import { pickGalleryPhotos } from './support/photos';

test('a new stylist goes from first sign-in to Pending review', async ({ api, admin, openApp }) => {
  const page = await openApp(await signIn(api));
  await page.getByLabel('Full name').fill('Lena Novak');
  await page.getByRole('radio', { name: 'I’m a stylist' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();

  await page.getByLabel('Licence number').fill('HD-204718');
  await page.getByLabel('Issuing region').fill('Greater Manchester');
  await page.getByRole('button', { name: 'Add a photo of your licence' }).click();
  await pickGalleryPhotos(page);
  await page.getByRole('checkbox', { name: 'I bring my own equipment' }).click();
  await page.getByRole('button', { name: 'Send for review' }).click();

  await expect(page).toHaveURL('/today');
  await expect(page.getByText('Pending review')).toBeVisible();
  expect((await admin.get('/admin/licences')).items).toMatchObject([
    { name: 'Lena Novak', licence: { number: 'HD-204718', region: 'Greater Manchester' } },
  ]);
});

test('the licence form names each part that is missing', async ({ api, openApp }) => {
  const page = await openApp(await createAccount(api, 'stylist', 'Lena Novak'));
  await page.getByRole('button', { name: 'Send for review' }).click();

  await expect(page.getByRole('alert')).toHaveText([
    'Enter your licence number.',
    'Enter the region that issued it.',
    'Add a photo of your licence.',
    'Confirm that you bring your own equipment.',
  ]);
});

test('the checklist empties as the base, a service and hours are added', async ({
  api,
  openApp,
}) => {
  const stylist = await createAccount(api, 'stylist', 'Lena Novak');
  const page = await openApp(stylist, '/profile', { position: STYLIST_BASE });
  const checklist = page.getByRole('group', { name: 'Before clients can book you' });

  await checklist.getByRole('button', { name: 'Set your base' }).click();
  await page.getByRole('button', { name: 'Use my location' }).click();
  await page.getByText('Is the pin in the right place?').waitFor();
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(checklist).toContainText('2 to do');

  await checklist.getByRole('button', { name: 'Add a service' }).click();
  await page.getByRole('radio', { name: 'Women’s' }).click();
  await page.getByLabel('Service name').fill(HAIRCUT.name);
  await page.getByRole('textbox', { name: 'Price' }).fill('40');
  await page.getByLabel('Length in minutes').fill('60');
  await page.getByRole('button', { name: 'Save service' }).click();
  await expect(checklist).toContainText('1 to do');

  await checklist.getByRole('button', { name: 'Set your hours' }).click();
  await page.getByRole('switch', { name: 'Work on Monday' }).click();
  await page.getByRole('button', { name: 'Save changes' }).click();
  await page.getByText('Availability saved').waitFor();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('heading', { name: 'Your business' })).toBeVisible();
  await expect(checklist).toBeHidden();
});

test('a rejected stylist reads the reason and resubmits', async ({ api, admin, openApp }) => {
  const stylist = await createPendingStylist(api);
  const reason = 'The number doesn’t match the photo.';
  await admin.post(`/admin/stylists/${stylist.id}/status`, { status: 'rejected', reason });
  const page = await openApp(stylist);
  await expect(page.getByRole('alert')).toContainText(reason);

  await page.getByRole('button', { name: 'Resubmit' }).click();
  await page.getByLabel('Licence number').fill('HD-204719');
  await page.getByRole('button', { name: 'Send for review' }).click();

  await expect(page).toHaveURL('/today');
  await expect(page.getByText('Pending review')).toBeVisible();
  expect((await stylist.get('/me/stylist')).licence.number).toBe('HD-204719');
});

test('changing an approved licence warns before it goes back to review', async ({
  stylist,
  openApp,
}) => {
  const page = await openApp(stylist, '/business/licence');
  await page.getByLabel('Licence number').fill('HD-204719');
  await page.getByRole('button', { name: 'Send for review' }).click();

  await expect(page.getByRole('alertdialog')).toContainText('won’t be able to find or book you');
  expect((await stylist.get('/me/stylist')).status).toBe('approved');
});

import { expect, type Page } from '@playwright/test';
import { createBookingAt } from '../support/visits';
import { test } from './support/browser-test';

const PATH = '/business/availability';

async function pickTime(page: Page, bound: 'From' | 'Until', time: string) {
  await page.getByRole('button', { name: bound }).click();
  await page.getByRole('radio', { name: time.slice(0, 2), exact: true }).click();
  await page.getByRole('radio', { name: time }).click();
  await page.getByRole('button', { name: 'Choose' }).click();
}

async function pickDate(page: Page, date: string) {
  await page.getByRole('radio', { name: date, exact: true }).click();
  await page.getByRole('button', { name: 'Choose' }).click();
}

async function saveChanges(page: Page) {
  await page.getByRole('button', { name: 'Save changes' }).click();
  await page.getByText('Availability saved').waitFor();
}

test('a day takes a second range, which may end at midnight', async ({ stylist, openApp }) => {
  const page = await openApp(stylist, PATH);
  await page.getByRole('button', { name: 'Add hours on Wednesday' }).click();
  await pickTime(page, 'From', '19:30');
  await pickTime(page, 'Until', '00:00');
  await page.getByRole('button', { name: 'Done' }).click();
  await saveChanges(page);
  await page.reload();

  await expect(page.getByRole('group', { name: 'Wednesday' })).toContainText(
    '09:00–17:0019:30–24:00',
  );
});

test('a range that ends before it starts is refused', async ({ stylist, openApp }) => {
  const page = await openApp(stylist, PATH);
  await page.getByRole('button', { name: 'Add hours on Wednesday' }).click();
  await pickTime(page, 'Until', '08:00');

  await expect(page.getByRole('alert')).toHaveText('The end must be after the start.');
  await expect(page.getByRole('button', { name: 'Done' })).toBeDisabled();
});

test('one day’s hours are copied to the other working days only', async ({ stylist, openApp }) => {
  const page = await openApp(stylist, PATH);
  await page.getByRole('switch', { name: 'Work on Sunday' }).click();
  await page.getByRole('group', { name: 'Monday' }).getByText('09:00–17:00').click();
  await pickTime(page, 'From', '10:00');
  await page.getByRole('switch', { name: 'every working day' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('button', { name: '10:00–17:00' })).toHaveCount(6);
  await expect(page.getByRole('group', { name: 'Sunday' })).toContainText('Day off');
});

test('time off over a confirmed booking shows the clash', async ({ client, stylist, openApp }) => {
  await createBookingAt('confirmed', client, stylist);
  const page = await openApp(stylist, PATH);
  await page.getByRole('button', { name: 'Add time off' }).click();
  await page.getByRole('button', { name: 'Date Monday 14 June' }).click();
  await pickDate(page, '17 June 2027');
  await pickTime(page, 'Until', '14:30');
  await page.getByRole('button', { name: 'Done' }).click();
  await saveChanges(page);

  await page.getByRole('button', { name: '1 booking no longer fits' }).click();

  await expect(page.getByRole('button', { name: 'Sophie · Thu 17 June, 14:00' })).toContainText(
    'Outside your hours',
  );
});

for (const timeZone of ['Europe/London', 'America/Los_Angeles']) {
  test(`a date blocked at 00:30 is stored and shown as picked, on a phone in ${timeZone}`, async ({
    api,
    stylist,
    openApp,
  }) => {
    await api.clock.setNow(new Date('2027-06-10T00:30:00+01:00'));
    const page = await openApp(stylist, PATH, { timeZone });
    await page.getByRole('button', { name: 'Add date' }).click();
    await pickDate(page, '15 June 2027');
    await saveChanges(page);

    await expect(page.getByRole('button', { name: 'Remove Tue 15 June' })).toBeVisible();
    expect((await stylist.get('/me/availability')).blackouts).toEqual(['2027-06-15']);
  });
}

test('the slider sets the radius that the map draws', async ({ stylist, openApp }) => {
  const page = await openApp(stylist, PATH);
  await page.getByRole('slider', { name: 'Service radius' }).click({ position: { x: 1, y: 22 } });
  await saveChanges(page);

  await expect(page.getByLabel('Map of the area within 1 km of your base')).toBeVisible();
  expect((await stylist.get('/me/stylist')).radiusKm).toBe(1);
});

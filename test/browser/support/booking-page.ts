import { expect, type Locator, type Page } from '@playwright/test';
import type { TestStylist } from '../../support/users';

export function getBookingFormPath(stylist: TestStylist) {
  return `/client/book/${stylist.id}?serviceId=${stylist.service.id}`;
}

/** The defaults are `VISIT_START`. */
export async function chooseSlot(page: Page, time = '14:00', day = 'Thursday 17 June') {
  await page.getByRole('radio', { name: day }).click();
  await page.getByRole('radio', { name: time }).click();
}

export function getConfirmButton(scope: Page | Locator) {
  return scope.getByRole('button', { name: 'Confirm booking' });
}

export async function sendRequest(page: Page) {
  await getConfirmButton(page).click();
  await expect(page.getByRole('heading', { name: 'Request sent' })).toBeVisible();
}

/** `rows` are the breakdown's labels and amounts, in order. */
export function expectBreakdown(scope: Page | Locator, rows: [label: string, amount: string][]) {
  return expect(scope.getByRole('group', { name: 'Price breakdown' })).toHaveText(
    rows.flat().join(''),
  );
}

/** Opens the processor's card page and saves `cardNumber` on it. */
export async function addCard(page: Page, cardNumber: string) {
  await page.getByRole('button', { name: 'Add a card' }).click();
  const cardPage = page.getByTitle('Card page').contentFrame();
  await cardPage.getByLabel('Card number').fill(cardNumber);
  await cardPage.getByRole('button', { name: 'Save card' }).click();
}

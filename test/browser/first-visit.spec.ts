import { expect } from '@playwright/test';
import { APPROVED_CARD_NUMBER, VISIT_START } from '../support/defaults';
import { createAccount } from '../support/users';
import { addCard, chooseSlot, getConfirmButton, sendRequest } from './support/booking-page';
import { test } from './support/browser-test';

test('a new client books a haircut, has it done and pays', async ({ api, stylist, openApp }) => {
  const clientPage = await openApp(await createAccount(api, 'client', 'Isla Munro'));
  const stylistPage = await openApp(stylist);

  await test.step('the client types an address', async () => {
    await clientPage.getByRole('button', { name: 'Enter your address' }).click();
    await clientPage.getByRole('textbox', { name: 'Address' }).fill('14 Alder Mews, Islington');
    await clientPage.getByRole('button', { name: 'Find on map' }).click();
    await clientPage.getByLabel('Map for placing the pin').click();
    await clientPage.getByRole('button', { name: 'Save address' }).click();
  });

  await test.step('the client saves a card and books', async () => {
    await clientPage.getByText(stylist.name).click();
    await clientPage.getByRole('button', { name: 'Book Cut & finish' }).click();
    await chooseSlot(clientPage);
    await getConfirmButton(clientPage).click();
    await addCard(clientPage, APPROVED_CARD_NUMBER);
    await clientPage.getByRole('button', { name: 'Visa ···· 4242' }).waitFor();
    await sendRequest(clientPage);
    await clientPage.getByRole('button', { name: 'Done' }).click();
    await clientPage.getByRole('button', { name: 'Details' }).click();
  });

  await test.step('the stylist accepts and completes the job', async () => {
    await stylistPage.getByRole('button', { name: 'Accept' }).click();
    await clientPage.getByRole('button', { name: 'Call Amara' }).waitFor();
    await api.moveClockTo(VISIT_START);
    await stylistPage.reload();
    for (const name of ['On the way', 'Arrived', 'Started', 'Completed', 'Complete job']) {
      await stylistPage.getByRole('button', { name, exact: true }).click();
    }
  });

  await test.step('the client pays with a tip', async () => {
    await clientPage.getByRole('button', { name: 'Pay' }).click();
    await clientPage.getByRole('radio', { name: '15%' }).click();
    await clientPage.getByRole('button', { name: 'Pay £55.00' }).click();
  });

  await expect(clientPage.getByRole('heading', { name: '£55.00 paid' })).toBeVisible();
  expect(await stylist.get('/me/earnings')).toMatchObject({ earnedCents: 5100 });
});

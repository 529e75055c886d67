import { CARD_SETUP_RETURN_URL, type CardSetup } from '@hearthcut/core/schemas/payments';
import type { ChargeRequest, PaymentProcessor } from '@hearthcut/server/ports';
import { randomUUID } from 'node:crypto';
import { assert, expect, test } from 'vitest';

/** A `declining` card can be saved, and then declines every charge. */
type CardBehaviour = 'approving' | 'declining';

export interface ContractSubject {
  paymentProcessor: PaymentProcessor;
  /** Does what a client does on the processor's card page. */
  completeCardPage(setup: CardSetup, behaviour: CardBehaviour): Promise<unknown>;
}

const CURRENCY = process.env.CURRENCY || 'GBP';
const CHARGE_CENTS = 4900;
const SETTLED = { status: 'settled', transactionId: expect.stringMatching(/./) };
const FAILED = { status: 'failed', reason: expect.stringMatching(/./) };

/** Declares the tests of what the server relies on from a payment adapter. */
export function definePaymentAdapterContract(getSubject: () => ContractSubject) {
  const getProcessor = () => getSubject().paymentProcessor;

  function beginCardSetup(customerId = randomUUID()) {
    return getProcessor().beginCardSetup({ customerId, returnUrl: CARD_SETUP_RETURN_URL });
  }

  async function saveCard(behaviour: CardBehaviour = 'approving') {
    const customerId = randomUUID();
    const setup = await beginCardSetup(customerId);
    await getSubject().completeCardPage(setup, behaviour);
    const card = await getProcessor().finishCardSetup(setup.setupId);
    assert(card, 'finishCardSetup returned null after the card page was completed');
    return { customerId, setup, card };
  }

  async function buildChargeRequest(behaviour?: CardBehaviour): Promise<ChargeRequest> {
    const { customerId, card } = await saveCard(behaviour);
    const bookingId = randomUUID();
    return {
      key: `${bookingId}:1`,
      bookingId,
      customerId,
      cardToken: card.token,
      amountCents: CHARGE_CENTS,
      currency: CURRENCY,
    };
  }

  async function settleCharge() {
    const request = await buildChargeRequest();
    const result = await getProcessor().charge(request);
    assert(result.status === 'settled', 'charge failed for an approving card');
    const refundCharge = (amountCents: number, key = randomUUID()) =>
      getProcessor().refund({
        key,
        amountCents,
        currency: CURRENCY,
        chargeTransactionId: result.transactionId,
      });
    return { request, result, refundCharge };
  }

  test('each card set-up has its own id and a web page', async () => {
    const [first, second] = [await beginCardSetup(), await beginCardSetup()];

    expect(first).toMatchObject({
      setupId: expect.stringMatching(/^\S{1,255}$/),
      url: expect.stringMatching(/^https?:\/\//),
    });
    expect(second.setupId).not.toBe(first.setupId);
  });

  test('a card set-up has no card until its page is completed', async () => {
    const { setupId } = await beginCardSetup();

    expect(await getProcessor().finishCardSetup(setupId)).toBeNull();
  });

  test('a saved card has a token, a brand and four digits', async () => {
    expect((await saveCard()).card).toMatchObject({
      token: expect.stringMatching(/./),
      brand: expect.stringMatching(/./),
      last4: expect.stringMatching(/^\d{4}$/),
    });
  });

  test('finishing a card set-up again returns the same card', async () => {
    const { setup, card } = await saveCard();

    expect(await getProcessor().finishCardSetup(setup.setupId)).toEqual(card);
  });

  test('an approving card settles a charge', async () => {
    expect((await settleCharge()).result).toMatchObject(SETTLED);
  });

  test('a declining card fails with a reason and does not throw', async () => {
    expect(await getProcessor().charge(await buildChargeRequest('declining'))).toMatchObject(
      FAILED,
    );
  });

  test('a repeated charge key returns the first result', async () => {
    const { request, result } = await settleCharge();

    expect(await getProcessor().charge(request)).toEqual(result);
  });

  test('simultaneous charges with one key make one transaction', async () => {
    const request = await buildChargeRequest();

    // A call may throw, as processors do for a key that is in use.
    const outcomes = await Promise.allSettled([1, 2, 3].map(() => getProcessor().charge(request)));

    const storedResult = await getProcessor().findCharge(request.key);
    expect(storedResult).toMatchObject(SETTLED);
    for (const outcome of outcomes) {
      if (outcome.status === 'fulfilled') expect(outcome.value).toEqual(storedResult);
    }
  });

  test.for(['approving', 'declining'] as const)(
    'findCharge returns the result for the %s card',
    async (behaviour) => {
      const request = await buildChargeRequest(behaviour);
      const result = await getProcessor().charge(request);

      expect(await getProcessor().findCharge(request.key)).toEqual(result);
    },
  );

  test('findCharge returns null for a key that was never sent', async () => {
    expect(await getProcessor().findCharge(`${randomUUID()}:1`)).toBeNull();
  });

  test('partial refunds settle up to the whole charge', async () => {
    const { refundCharge } = await settleCharge();

    expect([await refundCharge(900), await refundCharge(CHARGE_CENTS - 900)]).toMatchObject([
      SETTLED,
      SETTLED,
    ]);
  });

  test('a refund above the charge fails with a reason and does not throw', async () => {
    const { refundCharge } = await settleCharge();

    expect(await refundCharge(CHARGE_CENTS + 1)).toMatchObject(FAILED);
  });

  test('a repeated refund key returns the first result and moves no money', async () => {
    const { refundCharge } = await settleCharge();
    const key = randomUUID();
    const result = await refundCharge(900, key);

    expect(await refundCharge(900, key)).toEqual(result);
    expect(await refundCharge(CHARGE_CENTS - 900)).toMatchObject(SETTLED);
  });

  test('a charge to a removed card fails and does not throw', async () => {
    const request = await buildChargeRequest();
    await getProcessor().removeCard(request.cardToken);

    expect(await getProcessor().charge(request)).toMatchObject(FAILED);
  });

  test('a charge can be refunded after its card is removed', async () => {
    const { request, refundCharge } = await settleCharge();
    await getProcessor().removeCard(request.cardToken);

    expect(await refundCharge(CHARGE_CENTS)).toMatchObject(SETTLED);
  });

  test('removing a card twice succeeds', async () => {
    const { card } = await saveCard();
    await getProcessor().removeCard(card.token);

    await expect(getProcessor().removeCard(card.token)).resolves.not.toThrow();
  });
}

import { formatMoney } from '@hearthcut/core/money';
import { LATE_CANCEL_FEE_PERCENT, PLATFORM_FEE_PERCENT } from '@hearthcut/core/pricing';
import type { Booking, PaymentState } from '@hearthcut/core/schemas/bookings';
import type { Receipt } from '@hearthcut/core/schemas/payments';
import { formatDateTime } from '@hearthcut/core/time-format';
import { buffer } from 'node:stream/consumers';
import {
  createReceiptDocument,
  drawAmounts,
  drawDetails,
  drawFootnote,
  drawHeadline,
} from './receipt-layout';

interface LineItem {
  label: string;
  amountCents: number;
  isTotal?: boolean;
}

const PAYMENT_STATE_LABELS: Record<PaymentState, string> = {
  unpaid: 'Unpaid',
  paid: 'Paid',
  refunded: 'Paid, then refunded',
  partially_refunded: 'Paid, then partly refunded',
};

function formatInstant(booking: Booking, instant: string): string {
  return formatDateTime(instant, booking.timeZone, 'withYear');
}

function listCharges(booking: Booking, receipt: Receipt): LineItem[] {
  if (booking.status !== 'completed') {
    const subtotal = formatMoney(booking.subtotalCents, booking.currency);
    const label = `Late cancellation fee (${LATE_CANCEL_FEE_PERCENT}% of ${subtotal})`;
    return [{ label, amountCents: booking.cancelFeeCents }];
  }
  return [
    ...booking.items.map(({ nameSnapshot, forName, priceCents }) => ({
      label: forName ? `${nameSnapshot} for ${forName}` : nameSnapshot,
      amountCents: priceCents,
    })),
    { label: 'Travel fee', amountCents: booking.travelFeeCents },
    { label: `Platform fee (${PLATFORM_FEE_PERCENT}%)`, amountCents: booking.platformFeeCents },
    { label: 'Booking total', amountCents: booking.totalCents, isTotal: true },
    { label: 'Tip', amountCents: receipt.tipCents },
  ];
}

function listRefunds(booking: Booking, receipt: Receipt): LineItem[] {
  if (receipt.refunds.length === 0) return [];
  const refunds = receipt.refunds.map(({ createdAt, amountCents }) => ({
    label: `Refund on ${formatInstant(booking, createdAt)}`,
    amountCents: -amountCents,
  }));
  const netCents = refunds.reduce((sum, refund) => sum + refund.amountCents, receipt.amountCents);
  return [...refunds, { label: 'Paid after refunds', amountCents: netCents, isTotal: true }];
}

export function createReceiptPdf(booking: Booking, receipt: Receipt): Promise<Buffer> {
  const lineItems = [
    ...listCharges(booking, receipt),
    { label: 'Total charged', amountCents: receipt.amountCents, isTotal: true },
    ...listRefunds(booking, receipt),
  ];
  const pdf = createReceiptDocument(booking.ref);
  drawHeadline(
    pdf,
    PAYMENT_STATE_LABELS[booking.paymentState],
    formatMoney(receipt.amountCents, booking.currency),
  );
  drawDetails(pdf, {
    'Paid on': formatInstant(booking, receipt.paidAt),
    'Paid with': `${receipt.brand} ending ${receipt.last4}`,
  });
  drawDetails(pdf, { Client: booking.client.name, Stylist: booking.stylist.name });
  drawDetails(pdf, {
    [booking.status === 'completed' ? 'Visit' : 'Cancelled visit']: formatInstant(
      booking,
      booking.startAt,
    ),
    Address: booking.addressSnapshot?.line ?? booking.area,
  });
  drawAmounts(
    pdf,
    lineItems.map((item) => ({ ...item, amount: formatMoney(item.amountCents, booking.currency) })),
  );
  drawFootnote(
    pdf,
    `Thank you for booking with Hearthcut. Times are in the ${booking.timeZone} time zone.\n` +
      'Something not right? Open this booking in the app and choose “Report a problem”.',
  );
  pdf.end();
  return buffer(pdf);
}

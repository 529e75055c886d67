import { formatMoney } from '@hearthcut/core/money';
import { PLATFORM_FEE_PERCENT } from '@hearthcut/core/pricing';
import type { Booking } from '@hearthcut/core/schemas/bookings';
import type { Receipt } from '@hearthcut/core/schemas/payments';
import { formatDateTime } from '@hearthcut/core/time-format';
import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

type Row = [label: string, value: string];
type AmountRow = [label: string, amountCents: number];

const { resolve: resolveModule } = createRequire(import.meta.url);
const REGULAR_FONT = resolveModule('@expo-google-fonts/urbanist/500Medium/Urbanist_500Medium.ttf');
const BOLD_FONT = resolveModule('@expo-google-fonts/urbanist/700Bold/Urbanist_700Bold.ttf');

function listChargeRows(booking: Booking, receipt: Receipt): AmountRow[] {
  if (booking.status !== 'completed') return [['Late cancellation fee', booking.cancelFeeCents]];
  return [
    ...booking.items.map(({ nameSnapshot, forName, priceCents }): AmountRow => [
      forName ? `${nameSnapshot} for ${forName}` : nameSnapshot,
      priceCents,
    ]),
    ['Travel fee', booking.travelFeeCents],
    [`Platform fee (${PLATFORM_FEE_PERCENT}%)`, booking.platformFeeCents],
    ['Booking total', booking.totalCents],
    ['Tip', receipt.tipCents],
  ];
}

function drawRows(pdf: PDFKit.PDFDocument, font: string, rows: Row[]): void {
  if (rows.length === 0) return;
  pdf
    .font(font)
    .fontSize(11)
    .table({
      data: rows,
      defaultStyle: { border: [0, 0, 0.5, 0], borderColor: 'lightgray', padding: [7, 0] },
      columnStyles: [{}, { align: { x: 'right' } }],
    });
}

export function createReceiptPdf(booking: Booking, receipt: Receipt): Promise<Buffer> {
  const formatTime = (instant: string): string =>
    formatDateTime(instant, booking.timeZone, 'withYear');
  const formatRow = ([label, amountCents]: AmountRow): Row => [
    label,
    formatMoney(amountCents, booking.currency),
  ];
  const pdf = new PDFDocument({
    size: 'A4',
    font: BOLD_FONT,
    info: { Title: `Hearthcut receipt ${booking.ref}` },
  });

  pdf.fontSize(26).text('Hearthcut receipt').moveDown(0.5);
  drawRows(pdf, REGULAR_FONT, [
    ['Reference', booking.ref],
    ['Client', booking.client.name],
    ['Stylist', booking.stylist.name],
    ['Visit', `${formatTime(booking.startAt)} (${booking.timeZone})`],
    ['Address', booking.addressSnapshot?.line ?? ''],
    ['Paid with', `${receipt.brand} ending ${receipt.last4}`],
    ['Paid on', formatTime(receipt.paidAt)],
  ]);
  pdf.moveDown(2);
  drawRows(pdf, REGULAR_FONT, listChargeRows(booking, receipt).map(formatRow));
  drawRows(pdf, BOLD_FONT, [formatRow(['Charged', receipt.amountCents])]);
  drawRows(
    pdf,
    REGULAR_FONT,
    receipt.refunds.map((refund) =>
      formatRow([`Refunded ${formatTime(refund.createdAt)}`, -refund.amountCents]),
    ),
  );
  pdf.end();
  return buffer(pdf);
}

import { createRequire } from 'node:module';
import PDFDocument from 'pdfkit';

type Pdf = PDFKit.PDFDocument;

const { resolve: resolveModule } = createRequire(import.meta.url);

// Urbanist has no Greek, Cyrillic or Vietnamese glyphs, so it never sets text that a user typed.
const FONTS = {
  brand: resolveModule('@expo-google-fonts/urbanist/700Bold/Urbanist_700Bold.ttf'),
  regular: resolveModule('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf'),
  bold: resolveModule('dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf'),
};
const COLORS = { text: '#151618', secondaryText: '#5f6672', accent: '#f05e23', rule: '#d5d8dd' };

// Lengths are in points.
const MARGIN = 56;
const COLUMN_GAP = 24;
const AMOUNT_COLUMN_WIDTH = 96;
const MARK_SIZE = 30;

const MARK_VIEW_BOX_SIZE = 96;
const MARK_HOUSE_PATH =
  'M44.8 4.2a5 5 0 0 1 6.4 0L69 19v-7a3 3 0 0 1 3-3h6a3 3 0 0 1 3 3v17l8.2 6.8A5 5 0 0 1 91 39.6V87a6 6 0 0 1-6 6H73V61a25 25 0 0 0-50 0v32H11a6 6 0 0 1-6-6V39.6a5 5 0 0 1 1.8-3.8z';
const MARK_BLADES_PATH = 'M38.5 50L56 79.5M57.5 50L40 79.5';

function getContentWidth(pdf: Pdf): number {
  return pdf.page.width - 2 * MARGIN;
}

function drawMark(pdf: Pdf): void {
  pdf
    .save()
    .translate(MARGIN, MARGIN)
    .scale(MARK_SIZE / MARK_VIEW_BOX_SIZE);
  pdf.path(MARK_HOUSE_PATH).fill(COLORS.accent);
  pdf.lineWidth(3.4).lineCap('round').strokeColor(COLORS.text);
  pdf.path(MARK_BLADES_PATH).circle(37, 85, 6.2).circle(59, 85, 6.2).stroke().restore();
}

function drawRule(pdf: Pdf, color: string): void {
  pdf.fillColor(color).rect(MARGIN, pdf.y, getContentWidth(pdf), 0.75).fill();
  pdf.y += 9;
}

function setCaptionStyle(pdf: Pdf): Pdf {
  return pdf.font(FONTS.regular, 9).fillColor(COLORS.secondaryText);
}

/** An A4 document that starts with the wordmark and the booking reference. */
export function createReceiptDocument(bookingRef: string): Pdf {
  const pdf = new PDFDocument({
    size: 'A4',
    margin: MARGIN,
    font: FONTS.brand,
    lang: 'en-GB',
    info: { Title: `Hearthcut receipt ${bookingRef}`, Author: 'Hearthcut' },
  });
  drawMark(pdf);
  pdf
    .fillColor(COLORS.text)
    .fontSize(26)
    .text('Hearthcut', MARGIN + MARK_SIZE + 9, MARGIN + 3);
  pdf.fontSize(16).text('Receipt', MARGIN, MARGIN - 1, { align: 'right' });
  setCaptionStyle(pdf).text(`Booking ${bookingRef}`, { align: 'right' }).moveDown(1.5);
  drawRule(pdf, COLORS.accent);
  return pdf;
}

export function drawHeadline(pdf: Pdf, caption: string, amount: string): void {
  setCaptionStyle(pdf).moveDown(1.5).text(caption);
  pdf.font(FONTS.bold, 30).fillColor(COLORS.text).text(amount).moveDown(0.4);
}

/** Draws one row of captioned values in equal columns. */
export function drawDetails(pdf: Pdf, valuesByCaption: Record<string, string>): void {
  const details = Object.entries(valuesByCaption);
  const columnWidth = getContentWidth(pdf) / details.length;
  const top = pdf.y;
  let bottom = top;
  for (const [index, [caption, value]] of details.entries()) {
    setCaptionStyle(pdf).text(caption, MARGIN + index * columnWidth, top);
    pdf
      .fontSize(11)
      .fillColor(COLORS.text)
      .text(value, { width: columnWidth - COLUMN_GAP });
    bottom = Math.max(bottom, pdf.y);
  }
  pdf.x = MARGIN;
  pdf.y = bottom + 12;
}

export function drawAmounts(
  pdf: Pdf,
  rows: { label: string; amount: string; isTotal?: boolean }[],
): void {
  const labelOptions = { width: getContentWidth(pdf) - AMOUNT_COLUMN_WIDTH };
  pdf.font(FONTS.brand, 14).fillColor(COLORS.text).moveDown().text('Summary').moveDown(0.5);
  for (const [index, { label, amount, isTotal }] of rows.entries()) {
    if (isTotal || index === 0) drawRule(pdf, COLORS.rule);
    pdf.font(isTotal ? FONTS.bold : FONTS.regular, 11);
    if (pdf.y + pdf.heightOfString(label, labelOptions) > pdf.page.maxY()) pdf.addPage();

    const top = pdf.y;
    const bottom = pdf.fillColor(COLORS.text).text(label, labelOptions).y;
    pdf.text(amount, MARGIN, top, { align: 'right' });
    pdf.y = bottom + 8;
  }
}

export function drawFootnote(pdf: Pdf, text: string): void {
  setCaptionStyle(pdf).moveDown(2.5).text(text, { lineGap: 2 });
}

import { createRequire } from 'node:module';
import sharp, { type OverlayOptions } from 'sharp';
import type { Appearance } from './figure';
import { PROP_COLOURS } from './palette';
import { renderAvatar } from './portraits';

const { cream, pine, terracotta, wood, darkWood, brass } = PROP_COLOURS;
const TEXT_COLOUR = '#26282b';

const FONT_FILE = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/urbanist/700Bold/Urbanist_700Bold.ttf',
);

const BLANK_CARD = `
  <svg xmlns="http://www.w3.org/2000/svg" width="1200" height="750">
    <rect width="100%" height="100%" fill="${wood}"/>
    <rect x="148" y="118" width="920" height="540" rx="32" fill="${darkWood}" opacity=".5"/>
    <rect x="140" y="105" width="920" height="540" rx="32" fill="${cream}"/>
    <path d="M140 225V137a32 32 0 0 1 32-32H1028a32 32 0 0 1 32 32V225Z" fill="${pine}"/>
    <circle cx="968" cy="556" r="44" fill="${brass}" stroke="${brass}" stroke-width="16"
      stroke-linecap="round" stroke-dasharray="0 17.28"/>
    <path d="M948 557l14 14 26-28" fill="none" stroke="${cream}" stroke-width="9" stroke-linecap="round"/>
  </svg>`;

/** SVG text would depend on the fonts installed, whereas sharp's text input takes a font file. */
function createTextInput(text: string, size: number, colour: string): OverlayOptions['input'] {
  const letterSpacing = text === text.toUpperCase() ? 5000 : 0;
  return {
    text: {
      text: `<span foreground="${colour}" letter_spacing="${letterSpacing}">${text}</span>`,
      font: `Urbanist Bold ${size}`,
      fontfile: FONT_FILE,
      rgba: true,
    },
  };
}

/** A made-up licence, marked SPECIMEN, lying slightly askew on a table. */
export async function renderLicenceCard(
  holder: { name: string; appearance: Appearance },
  licence: { number: string; region: string },
): Promise<Buffer> {
  const card = await sharp(Buffer.from(BLANK_CARD))
    .composite([
      { input: createTextInput('HAIRDRESSING LICENCE', 42, cream), left: 184, top: 150 },
      { input: await renderAvatar(holder.appearance, 330), left: 184, top: 270 },
      { input: createTextInput(holder.name, 56, TEXT_COLOUR), left: 554, top: 296 },
      { input: createTextInput(`No. ${licence.number}`, 40, darkWood), left: 554, top: 386 },
      { input: createTextInput(licence.region, 40, darkWood), left: 554, top: 448 },
      { input: createTextInput('SPECIMEN', 46, terracotta), left: 554, top: 540 },
    ])
    .jpeg({ quality: 95 })
    .toBuffer();
  // sharp rotates before it composites, so the rotation needs a second pass.
  return sharp(card).rotate(-2, { background: wood }).jpeg({ quality: 90 }).toBuffer();
}

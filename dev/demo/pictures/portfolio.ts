import type { ServiceCategory } from '@hearthcut/core/schemas/services';
import { pickCyclically } from '../cycle';
import type { Appearance, Hairstyle } from './figure';
import type { Portrait } from './portraits';

const HAIRSTYLES: Record<ServiceCategory, (Hairstyle & Pick<Appearance, 'skin'>)[]> = {
  mens: [
    { head: 'twists2', skin: 'deep' },
    { head: 'short4', skin: 'fair', hair: 'honey' },
    { head: 'shaved2', skin: 'tan' },
    { head: 'pomp', skin: 'light' },
    { head: 'flatTop', skin: 'brown' },
    { head: 'grayShort', skin: 'light', hair: 'silver' },
    { head: 'dreads2', skin: 'olive' },
  ],
  beard: [
    { head: 'short1', skin: 'brown', beard: 'full' },
    { head: 'short4', skin: 'fair', beard: 'full4', hair: 'copper' },
    { head: 'pomp', skin: 'olive', beard: 'full3' },
    { head: 'twists', skin: 'deep', beard: 'chin' },
    { head: 'shaved2', skin: 'light', beard: 'full' },
  ],
  womens: [
    { head: 'longCurly', skin: 'tan' },
    { head: 'bangs2', skin: 'fair' },
    { head: 'afro', skin: 'deep' },
    { head: 'long', skin: 'olive' },
    { head: 'bun2', skin: 'brown' },
    { head: 'mediumBangs', skin: 'light' },
    { head: 'cornrows2', skin: 'brown' },
  ],
  colour: [
    { head: 'bangs', skin: 'fair', hair: 'copper' },
    { head: 'grayBun', skin: 'olive', hair: 'honey' },
    { head: 'bangs', skin: 'tan', hair: 'rose' },
    { head: 'cornrows', skin: 'deep', hair: 'honey' },
    { head: 'mediumBangs2', skin: 'light', hair: 'plum' },
    { head: 'bangs', skin: 'light', hair: 'platinum' },
    { head: 'grayMedium', skin: 'brown', hair: 'silver' },
  ],
  kids: [
    { head: 'buns', skin: 'brown' },
    { head: 'short5', skin: 'light' },
    { head: 'mediumBangs2', skin: 'fair', hair: 'copper' },
    { head: 'dreads2', skin: 'deep' },
    { head: 'medium1', skin: 'olive' },
  ],
};

/** Clothing that stands out from each wall. */
const COLOUR_SCHEMES: Pick<Appearance, 'wall' | 'clothing'>[] = [
  { wall: 'peach', clothing: 'teal' },
  { wall: 'sage', clothing: 'cream' },
  { wall: 'blush', clothing: 'denim' },
  { wall: 'mist', clothing: 'coral' },
  { wall: 'sand', clothing: 'berry' },
  { wall: 'lilac', clothing: 'mustard' },
  { wall: 'clay', clothing: 'cream' },
  { wall: 'mist', clothing: 'mustard' },
  { wall: 'blush', clothing: 'moss' },
];

const FACES = ['calm', 'smile', 'cute', 'smile'] as const;

/** The stylist's own portrait, then `clientCount` clients with hair from the given categories. */
export function planPortfolio(
  stylist: { appearance: Appearance; categories: ServiceCategory[]; index: number },
  clientCount: number,
): Portrait[] {
  const clientPortraits = Array.from({ length: clientCount }, (_, clientIndex): Portrait => {
    const category = pickCyclically(stylist.categories, clientIndex);
    const sceneIndex = stylist.index + clientIndex + 1;
    return {
      appearance: {
        ...pickCyclically(HAIRSTYLES[category], stylist.index * 3 + clientIndex),
        ...pickCyclically(COLOUR_SCHEMES, stylist.index + sceneIndex),
        face: pickCyclically(FACES, clientIndex),
      },
      sceneIndex,
      isChild: category === 'kids',
      isFacingLeft: clientIndex % 2 === 0,
    };
  });
  return [{ appearance: stylist.appearance, sceneIndex: stylist.index }, ...clientPortraits];
}

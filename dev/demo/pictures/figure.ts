import { createAvatar, type Style } from '@dicebear/core';
import * as openPeeps from '@dicebear/open-peeps';
import { CLOTHING_COLOURS, HAIR_COLOURS, SKIN_COLOURS, type Wall } from './palette';

type Part<Name extends 'head' | 'face' | 'facialHair' | 'accessories'> = NonNullable<
  openPeeps.Options[Name]
>[number];

export interface Hairstyle {
  head: Part<'head'>;
  /** Most Open Peeps heads have black hair and ignore this. */
  hair?: keyof typeof HAIR_COLOURS;
  beard?: Part<'facialHair'>;
}

export interface Appearance extends Hairstyle {
  skin: keyof typeof SKIN_COLOURS;
  clothing: keyof typeof CLOTHING_COLOURS;
  wall: Wall;
  face?: Part<'face'>;
  glasses?: Part<'accessories'>;
}

/**
 * Draws an SVG document around an Open Peeps figure (by Pablo Stanley, CC0). `composePicture`
 * receives the figure's markup, whose head and shoulders fill a square of 704 units.
 */
export function drawFigure(
  appearance: Appearance,
  size: { width: number; height: number },
  composePicture: (figure: string) => string,
): Buffer {
  const style: Style<openPeeps.Options> = {
    create: (input) => ({
      attributes: { viewBox: `0 0 ${size.width} ${size.height}`, fill: 'none' },
      body: composePicture(openPeeps.create(input).body),
    }),
  };
  const { head, hair = 'chestnut', face = 'smile', beard, glasses, skin, clothing } = appearance;
  const avatar = createAvatar(style, {
    head: [head],
    // A beard hides the mouth, so the eyes have to smile.
    face: [beard ? 'calm' : face],
    facialHair: beard ? [beard] : [],
    facialHairProbability: 100,
    accessories: glasses ? [glasses] : [],
    accessoriesProbability: 100,
    maskProbability: 0,
    // DiceBear takes colours without the leading "#".
    skinColor: [SKIN_COLOURS[skin].slice(1)],
    clothingColor: [CLOTHING_COLOURS[clothing].slice(1)],
    headContrastColor: [HAIR_COLOURS[hair].slice(1)],
  });
  return Buffer.from(avatar.toString());
}

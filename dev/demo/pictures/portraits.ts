import sharp from 'sharp';
import { pickCyclically } from '../cycle';
import { drawFigure, type Appearance } from './figure';
import { WALL_COLOURS } from './palette';
import { BACKDROPS, BALLOONS, LEFT_PROPS, RIGHT_PROPS } from './scenery';

export interface Portrait {
  appearance: Appearance;
  /** Selects the backdrop and the props. */
  sceneIndex: number;
  isChild?: boolean;
  isFacingLeft?: boolean;
}

function rasterizeSvg(svg: Buffer): Promise<Buffer> {
  // The server re-encodes every upload, so compressing here would only cost time.
  return sharp(svg).removeAlpha().png({ compressionLevel: 1 }).toBuffer();
}

/** A figure in a room, at 4:3, which also crops to 16:9 and to a square. */
export function renderPortrait(portrait: Portrait): Promise<Buffer> {
  const { appearance, sceneIndex, isChild, isFacingLeft } = portrait;
  const wall = WALL_COLOURS[appearance.wall];
  const { scale, top } = isChild ? { scale: 0.7, top: 250 } : { scale: 0.82, top: 156 };
  const scaleX = isFacingLeft ? -scale : scale;
  const svg = drawFigure(
    appearance,
    { width: 1200, height: 900 },
    (figure) => `
      <rect width="100%" height="100%" fill="${wall.base}"/>
      <g color="${wall.tint}">${pickCyclically(BACKDROPS, sceneIndex)}</g>
      ${isChild ? BALLOONS : pickCyclically(LEFT_PROPS, sceneIndex)}
      ${pickCyclically(RIGHT_PROPS, sceneIndex)}
      <g transform="translate(600 ${top}) scale(${scaleX} ${scale}) translate(-362 0)">${figure}</g>`,
  );
  return rasterizeSvg(svg);
}

/** Head and shoulders in a square, with room for a round crop. */
export function renderAvatar(appearance: Appearance, size = 400): Promise<Buffer> {
  const svg = drawFigure(
    appearance,
    { width: size, height: size },
    (figure) => `
      <rect width="100%" height="100%" fill="${WALL_COLOURS[appearance.wall].base}"/>
      <svg viewBox="0 -20 750 750">${figure}</svg>`,
  );
  return rasterizeSvg(svg);
}

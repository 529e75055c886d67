import { fontFamilies } from '../../../mobile/constants/theme';
import { mapColors } from '../../../mobile/lib/device/map-style';
import { projectPoint } from './projection';
import type { Viewport } from './scenery';

type Place = [name: string, lat: number, lng: number];

const CITIES: Place[] = [
  ['London', 51.509, -0.126],
  ['Manchester', 53.481, -2.237],
];

/** Districts around the demo stylists. */
const DISTRICTS: Place[] = [
  ['Islington', 51.538, -0.103],
  ['Westminster', 51.501, -0.135],
  ['Brixton', 51.462, -0.115],
  ['Hackney', 51.545, -0.055],
  ['Camden', 51.539, -0.143],
  ['Greenwich', 51.478, -0.01],
  ['Notting Hill', 51.512, -0.205],
  ['Hampstead', 51.556, -0.178],
  ['Finsbury Park', 51.565, -0.106],
  ['Stratford', 51.543, 0],
  ['Peckham', 51.472, -0.069],
  ['Fulham', 51.475, -0.2],
  ['King’s Cross', 51.531, -0.124],
  ['Shoreditch', 51.525, -0.078],
  ['Clapham', 51.462, -0.138],
  ['Soho', 51.514, -0.135],
  ['Ancoats', 53.484, -2.227],
  ['Didsbury', 53.417, -2.231],
  ['Chorlton', 53.442, -2.277],
  ['Salford', 53.488, -2.29],
  ['Prestwich', 53.533, -2.285],
  ['Rusholme', 53.454, -2.223],
];

/** In pixels per world unit. */
const MIN_DISTRICT_SCALE = 0.008;
const LABEL_WIDTH_PX = 120;
const LABEL_HEIGHT_PX = 36;

/** Where two labels would collide, the one earlier in its list is drawn. */
export function drawPlaceLabels(context: CanvasRenderingContext2D, { transform }: Viewport): void {
  context.font = `11px ${fontFamilies.regular}`;
  context.letterSpacing = '1.5px';
  context.textAlign = 'center';
  context.fillStyle = mapColors.label;
  context.strokeStyle = mapColors.land;
  context.lineWidth = 3;

  const drawnLabels: { x: number; y: number }[] = [];
  for (const [name, lat, lng] of transform.k < MIN_DISTRICT_SCALE ? CITIES : DISTRICTS) {
    const [x, y] = transform.apply(projectPoint({ lat, lng }));
    const hasCollision = drawnLabels.some(
      (label) => Math.abs(label.x - x) < LABEL_WIDTH_PX && Math.abs(label.y - y) < LABEL_HEIGHT_PX,
    );
    if (hasCollision) continue;
    drawnLabels.push({ x, y });
    context.strokeText(name.toUpperCase(), x, y);
    context.fillText(name.toUpperCase(), x, y);
  }
}

import type { ZoomTransform } from 'd3-zoom';
import { mapColors } from '../../../mobile/lib/device/map-style';
import { projectPoint, type Size, type Vector } from './projection';

// The scenery is invented, but it is a pure function of world coordinates, so it pans and zooms
// like a real map. Streets lie on nested grids that are rotated and gently warped.

export interface Viewport extends Size {
  transform: ZoomTransform;
}

/** The `x` and `y` of a cell's corner are in grid coordinates, before rotation and warping. */
interface Cell {
  x: number;
  y: number;
  size: number;
}

/** Each grid's lines are every third line of the grid before it. */
const CELL_SIZES = Array.from({ length: 10 }, (_, level) => 70 * 3 ** level);
const MIN_CELL_PX = 14;
const GRID_ROTATION = -0.26;
const WARP_WAVES = [
  { amplitude: 34, length: 430 },
  { amplitude: 260, length: 2900 },
  { amplitude: 1900, length: 21_000 },
];

/** From the finest visible grid upwards. `density` is the share of cell edges that are streets. */
const STREET_CLASSES = [
  { color: mapColors.street, widthPx: 1.5, density: 0.62 },
  { color: mapColors.street, widthPx: 3, density: 0.9 },
  { color: mapColors.street, widthPx: 4.5, density: 1 },
  { color: mapColors.mainRoad, widthPx: 7, density: 1 },
];

const PARK_DENSITIES = [
  { cellSize: 210, density: 0.04 },
  { cellSize: 630, density: 0.04 },
];

/** Rivers repeat at a spacing that runs one through central London and one through Manchester. */
const LONDON_RIVER_Y = projectPoint({ lat: 51.497, lng: 0 })[1];
const RIVER_SPACING = (LONDON_RIVER_Y - projectPoint({ lat: 53.47, lng: 0 })[1]) / 6;
const RIVER_WIDTH = 130;

/** A repeatable pseudo-random number in [0, 1) for a cell; `salt` selects an independent one. */
function hashCell({ x, y, size }: Cell, salt: number): number {
  const noise = Math.sin((x / size) * 127.1 + (y / size) * 311.7 + size + salt) * 43758.5453;
  return noise - Math.floor(noise);
}

function rotateVector([x, y]: Vector, angle: number): Vector {
  return [x * Math.cos(angle) - y * Math.sin(angle), x * Math.sin(angle) + y * Math.cos(angle)];
}

function calculateWarp(coordinate: number): number {
  return WARP_WAVES.reduce(
    (sum, { amplitude, length }) => sum + amplitude * Math.sin(coordinate / length),
    0,
  );
}

/** The warp is two shears in sequence, so `toGrid` can invert it exactly. */
function toScreen([x, y]: Vector, transform: ZoomTransform): Vector {
  const warpedX = x + calculateWarp(y);
  return transform.apply(rotateVector([warpedX, y + calculateWarp(warpedX)], GRID_ROTATION));
}

function toGrid(screenPoint: Vector, transform: ZoomTransform): Vector {
  const [warpedX, warpedY] = rotateVector(transform.invert(screenPoint), -GRID_ROTATION);
  const y = warpedY - calculateWarp(warpedX);
  return [warpedX - calculateWarp(y), y];
}

/** The multiples of `size` that span `coordinates`, with a margin for the warp. */
function listGridLines(coordinates: number[], size: number): number[] {
  const min = Math.min(...coordinates);
  const max = Math.max(...coordinates);
  const margin = (max - min) / 10;
  const firstIndex = Math.floor((min - margin) / size);
  const lineCount = Math.ceil((max + margin) / size) - firstIndex;
  return Array.from({ length: lineCount }, (_, index) => (firstIndex + index) * size);
}

function listVisibleCells({ width, height, transform }: Viewport, size: number): Cell[] {
  const corners = [0, width].flatMap((x) => [0, height].map((y) => toGrid([x, y], transform)));
  const cornerXs = corners.map(([x]) => x);
  const cornerYs = corners.map(([, y]) => y);
  const rowYs = listGridLines(cornerYs, size);
  return listGridLines(cornerXs, size).flatMap((x) => rowYs.map((y) => ({ x, y, size })));
}

/** Continues the current path along a grid line, in segments short enough to show its curve. */
function traceGridLine(
  context: CanvasRenderingContext2D,
  transform: ZoomTransform,
  [fromX, fromY]: Vector,
  [toX, toY]: Vector,
): void {
  const segmentCount = Math.ceil((Math.hypot(toX - fromX, toY - fromY) * transform.k) / 24);
  for (let index = 1; index <= segmentCount; index++) {
    const ratio = index / segmentCount;
    const point: Vector = [fromX + (toX - fromX) * ratio, fromY + (toY - fromY) * ratio];
    context.lineTo(...toScreen(point, transform));
  }
}

function drawStreets(
  context: CanvasRenderingContext2D,
  viewport: Viewport,
  cellSize: number,
  { color, widthPx, density }: (typeof STREET_CLASSES)[number],
): void {
  context.beginPath();
  for (const cell of listVisibleCells(viewport, cellSize)) {
    const corner: Vector = [cell.x, cell.y];
    const edgeEnds: Vector[] = [
      [cell.x + cellSize, cell.y],
      [cell.x, cell.y + cellSize],
    ];
    edgeEnds.forEach((edgeEnd, edgeIndex) => {
      if (hashCell(cell, edgeIndex) >= density) return;
      context.moveTo(...toScreen(corner, viewport.transform));
      traceGridLine(context, viewport.transform, corner, edgeEnd);
    });
  }
  context.strokeStyle = color;
  context.lineWidth = widthPx;
  context.stroke();
}

function drawParks(context: CanvasRenderingContext2D, viewport: Viewport): void {
  const { transform } = viewport;
  const parks = PARK_DENSITIES.filter(
    ({ cellSize }) => cellSize * transform.k >= MIN_CELL_PX,
  ).flatMap(({ cellSize, density }) =>
    listVisibleCells(viewport, cellSize).filter((cell) => hashCell(cell, 2) < density),
  );
  context.beginPath();
  for (const { x, y, size } of parks) {
    context.moveTo(...toScreen([x, y], transform));
    traceGridLine(context, transform, [x, y], [x + size, y]);
    traceGridLine(context, transform, [x + size, y], [x + size, y + size]);
    traceGridLine(context, transform, [x + size, y + size], [x, y + size]);
    traceGridLine(context, transform, [x, y + size], [x, y]);
  }
  context.fillStyle = mapColors.park;
  context.fill();
}

/** Draws only the river nearest to the centre, since several would read as stripes. */
function drawRiver(
  context: CanvasRenderingContext2D,
  { width, height, transform }: Viewport,
): void {
  const widthPx = RIVER_WIDTH * transform.k;
  if (widthPx < 1) return;
  const riverIndex = Math.round((transform.invertY(height / 2) - LONDON_RIVER_Y) / RIVER_SPACING);
  const riverY = LONDON_RIVER_Y + riverIndex * RIVER_SPACING;
  context.beginPath();
  for (let screenX = -widthPx; screenX <= width + widthPx + 4; screenX += 4) {
    const x = transform.invertX(screenX);
    const meander = 700 * Math.sin(x / 1700) + 160 * Math.sin(x / 520);
    context.lineTo(screenX, transform.applyY(riverY + meander));
  }
  context.strokeStyle = mapColors.water;
  context.lineWidth = widthPx + 5;
  context.stroke();
}

export function drawScenery(context: CanvasRenderingContext2D, viewport: Viewport): void {
  context.lineCap = 'round';
  context.lineJoin = 'round';
  const cellSizes = CELL_SIZES.filter((size) => size * viewport.transform.k >= MIN_CELL_PX);
  cellSizes.forEach((cellSize, level) => {
    const streetClass = STREET_CLASSES[level];
    if (streetClass) drawStreets(context, viewport, cellSize, streetClass);
    // Parks and the river cover the two smallest classes of street; larger ones cross them.
    if (level === 1) {
      drawParks(context, viewport);
      drawRiver(context, viewport);
    }
  });
}

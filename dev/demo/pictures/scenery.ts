import { PROP_COLOURS } from './palette';

// SVG fragments for a 1200 × 900 room. A 16:9 crop keeps y from 112 to 788, and a square crop keeps
// x from 150 to 1050, so each prop has its main part inside both.

const { cream, terracotta, wood, darkWood, brass, leaf, darkLeaf, pine } = PROP_COLOURS;

/** A leaf whose base is at `x`, `y`, turned `angle` degrees clockwise from upright. */
function drawLeaf(x: number, y: number, angle: number, length: number, width: number): string {
  return `<path transform="translate(${x} ${y}) rotate(${angle})"
    d="M0 0Q${-width} ${-length / 2} 0 ${-length}Q${width} ${-length / 2} 0 0Z"/>`;
}

function drawLine(path: string, colour: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round"/>`;
}

const LEFT_SHELF = drawLine('M-10 526H268', wood, 14);
const SIDE_TABLE = drawLine('M928 742H1130M962 746L944 910M1096 746L1114 910', wood, 14);

const BOTTLE_SHELF = `
  <rect x="34" y="432" width="44" height="90" rx="12" fill="${pine}"/>
  <rect x="45" y="412" width="22" height="22" rx="4" fill="${brass}"/>
  <rect x="92" y="456" width="72" height="66" rx="14" fill="${terracotta}"/>
  <rect x="100" y="438" width="56" height="20" rx="5" fill="${darkWood}"/>
  <rect x="182" y="404" width="56" height="118" rx="14" fill="${cream}"/>
  <rect x="194" y="444" width="32" height="42" rx="5" fill="${brass}"/>
  <rect x="199" y="382" width="22" height="24" rx="4" fill="${darkWood}"/>
  ${drawLine('M210 382V366H234', darkWood, 8)}${LEFT_SHELF}`;

const TOOL_SHELF = `
  <rect x="20" y="486" width="128" height="34" rx="17" fill="${cream}"/>
  <rect x="26" y="452" width="116" height="34" rx="17" fill="${terracotta}"/>
  <rect x="34" y="420" width="100" height="32" rx="16" fill="${cream}"/>
  <g transform="rotate(-9 192 440)">
    ${drawLine('M182 450V336', darkWood, 10)}
    ${drawLine('M182 334h20m-20 13h20m-20 13h20m-20 13h20m-20 13h20m-20 13h20', darkWood, 6)}
  </g>
  <g transform="rotate(14 224 440)" stroke="${cream}" stroke-width="7">
    <circle cx="211" cy="376" r="12"/><circle cx="241" cy="376" r="12"/>
    <path d="M215 388L232 456M237 388L220 456"/>
  </g>
  <rect x="172" y="436" width="74" height="86" rx="12" fill="${pine}"/>${LEFT_SHELF}`;

const FRAMED_PRINT = `
  <rect x="84" y="286" width="176" height="226" rx="6" fill="${cream}" stroke="${wood}" stroke-width="12"/>
  <circle cx="196" cy="358" r="30" fill="${brass}"/>
  <path d="M108 488V436Q152 376 200 446Q218 470 236 462V488Z" fill="${terracotta}"/>
  <path d="M130 488Q190 416 236 436V488Z" fill="${darkLeaf}"/>`;

const FLOOR_LAMP = `
  <circle cx="180" cy="360" r="124" fill="${cream}" opacity=".16"/>
  ${drawLine('M180 410V910', darkWood, 11)}${drawLine('M218 410V462', darkWood, 4)}
  <circle cx="218" cy="468" r="8" fill="${brass}"/>
  <path d="M138 296H222L256 410H104Z" fill="${cream}" stroke="${cream}" stroke-width="14" stroke-linejoin="round"/>
  ${drawLine('M108 394H252', terracotta, 7)}`;

const HANGING_PLANT = `
  ${drawLine('M180 0V210L126 352M180 210L234 352', darkWood, 4)}
  <g fill="${leaf}">${[-58, -18, 22, 60].map((angle) => drawLeaf(180, 362, angle, 104, 36)).join('')}</g>
  <path d="M118 350H242A62 70 0 0 1 118 350Z" fill="${cream}"/>
  ${drawLine('M140 350Q108 400 122 500M218 350Q246 440 226 570', darkLeaf, 5)}
  <g fill="${darkLeaf}">
    ${drawLeaf(122, 396, -130, 54, 28)}${drawLeaf(118, 446, 140, 52, 28)}
    ${drawLeaf(122, 494, -170, 54, 28)}${drawLeaf(230, 404, 130, 54, 28)}
    ${drawLeaf(234, 458, -135, 54, 28)}${drawLeaf(233, 508, 140, 52, 28)}
    ${drawLeaf(227, 562, -168, 54, 28)}
  </g>`;

const SNAKE_PLANT = `
  <g fill="${leaf}">${[-24, 24].map((angle) => drawLeaf(1010, 664, angle, 200, 42)).join('')}</g>
  <g fill="${darkLeaf}">${[-11, 12].map((angle) => drawLeaf(1010, 664, angle, 250, 44)).join('')}</g>
  <g fill="${leaf}">${drawLeaf(1010, 664, 0, 280, 44)}</g>
  <path d="M950 632H1070L1056 736H964Z" fill="${cream}"/>${SIDE_TABLE}`;

const RUBBER_PLANT = `
  ${drawLine('M1020 730Q1008 580 1024 450', darkWood, 8)}
  <g fill="${darkLeaf}">
    ${drawLeaf(1016, 668, -58, 128, 66)}${drawLeaf(1016, 560, 56, 132, 66)}
    ${drawLeaf(1022, 466, 8, 122, 62)}
  </g>
  <g fill="${leaf}">${drawLeaf(1016, 650, 66, 134, 66)}${drawLeaf(1016, 548, -46, 126, 64)}</g>
  <path d="M950 730H1090L1072 900H968Z" fill="${terracotta}"/>
  <rect x="940" y="704" width="160" height="36" rx="8" fill="${terracotta}"/>
  ${drawLine('M962 766H1078', cream, 6)}`;

const FLOWER_VASE = `
  ${drawLine('M1004 630Q996 540 960 484M1008 630V436M1012 630Q1026 550 1066 502', darkLeaf, 6)}
  <g fill="${darkLeaf}">${drawLeaf(1008, 540, 30, 66, 26)}${drawLeaf(996, 582, -62, 62, 26)}</g>
  <g fill="${brass}" stroke="${cream}" stroke-width="25" stroke-linecap="round" stroke-dasharray="0 23.04">
    <circle cx="956" cy="474" r="22"/><circle cx="1010" cy="414" r="22"/><circle cx="1072" cy="492" r="22"/>
  </g>
  <path d="M986 612H1030V640C1074 664 1068 716 1044 736H972C948 716 942 664 986 640Z" fill="${pine}"/>
  ${SIDE_TABLE}`;

export const LEFT_PROPS = [BOTTLE_SHELF, FRAMED_PRINT, TOOL_SHELF, HANGING_PLANT, FLOOR_LAMP];
export const RIGHT_PROPS = [SNAKE_PLANT, RUBBER_PLANT, FLOWER_VASE];

const ARCH = '<path d="M304 900V452a296 296 0 0 1 592 0V900Z" fill="currentColor"/>';
const ROUND_MIRROR = `<circle cx="600" cy="452" r="296" fill="currentColor" stroke="${cream}" stroke-width="10"/>`;
const LIT_MIRROR = `
  <rect x="304" y="146" width="592" height="820" rx="72" fill="currentColor"/>
  <path d="M346 226V800M854 226V800" stroke="#fff8e8" stroke-width="36" stroke-linecap="round" stroke-dasharray="0 112"/>`;

/** The shapes behind the figure, which are filled with `currentColor`. */
export const BACKDROPS = [ARCH, ROUND_MIRROR, ARCH, LIT_MIRROR];

export const BALLOONS = `
  ${drawLine('M128 420Q176 600 150 910M212 500Q160 660 172 910', cream, 4)}
  <ellipse cx="122" cy="336" rx="62" ry="76" fill="${cream}"/>
  <path d="M126 406l14 20h-24Z" fill="${cream}"/>
  <ellipse cx="214" cy="424" rx="58" ry="72" fill="${terracotta}"/>
  <path d="M212 490l12 20h-24Z" fill="${terracotta}"/>
  ${drawLine('M180 408Q184 382 204 374', cream, 7)}`;

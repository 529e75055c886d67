export const SKIN_COLOURS = {
  fair: '#fbdcc0',
  light: '#f0bf9c',
  olive: '#dba474',
  tan: '#c4824d',
  brown: '#ae622f',
  deep: '#865033',
};

export const HAIR_COLOURS = {
  copper: '#c2592b',
  honey: '#e2ad55',
  rose: '#e58c9a',
  chestnut: '#80492c',
  platinum: '#f3e6c8',
  plum: '#8d4a6e',
  silver: '#d5d5da',
};

export const CLOTHING_COLOURS = {
  mustard: '#e9b44c',
  cream: '#f3e9d8',
  teal: '#4f8a7b',
  coral: '#dd7a55',
  denim: '#56759c',
  berry: '#a5506a',
  moss: '#77864e',
};

/** Each wall has a lighter tint for the shape behind the figure. */
export const WALL_COLOURS = {
  peach: { base: '#d9ab88', tint: '#e9c9ad' },
  sage: { base: '#a2ad8e', tint: '#c0c8ad' },
  blush: { base: '#d09c96', tint: '#e5beb7' },
  mist: { base: '#93abb2', tint: '#b8cacd' },
  sand: { base: '#d8be90', tint: '#ead8b5' },
  lilac: { base: '#b0a1ba', tint: '#cdc1d3' },
  clay: { base: '#c98c6c', tint: '#e0b294' },
};
export type Wall = keyof typeof WALL_COLOURS;

export const PROP_COLOURS = {
  cream: '#f5ecdc',
  terracotta: '#b4623d',
  wood: '#8b6a52',
  darkWood: '#6b4a39',
  brass: '#dba94d',
  leaf: '#7b9068',
  darkLeaf: '#5c7654',
  pine: '#3f6254',
};

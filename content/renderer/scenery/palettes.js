import { mixColors } from '../drawing/color.js';

function createDayPalette(colors) {
  return { ...colors, highlight: '#FFFAF0', isNight: false };
}

function createNightPalette(colors) {
  const highlight = mixColors(colors.far, colors.light, 0.45);
  return { ...colors, accent: '#D99652', highlight, isNight: true };
}

/** sky runs from the zenith to the horizon; far and near are the ends of the terrain's range. */
export const DAY_PALETTES = {
  azure: createDayPalette({
    sky: ['#1670BC', '#35BDF8', '#D5F3FF'],
    light: '#FFF6DC',
    far: '#9CD3F2',
    near: '#0D4380',
    accent: '#FF8C5A',
  }),
  coral: createDayPalette({
    sky: ['#FF6F6F', '#FFA36E', '#FFE3B3'],
    light: '#FFF6DF',
    far: '#F5998A',
    near: '#4E2358',
    accent: '#FFC65C',
  }),
  mint: createDayPalette({
    sky: ['#45B5C4', '#A8E3D2', '#FFF1CC'],
    light: '#FF9660',
    far: '#A3D6B8',
    near: '#0C5058',
    accent: '#FF8A6B',
  }),
  lavender: createDayPalette({
    sky: ['#544CB0', '#B18AD6', '#FFD3BC'],
    light: '#FFF0D4',
    far: '#B08CD0',
    near: '#262260',
    accent: '#FF9A94',
  }),
  golden: createDayPalette({
    sky: ['#F7A83E', '#FFD56E', '#FFF5CF'],
    light: '#FFFBEA',
    far: '#EBC56A',
    near: '#28553F',
    accent: '#E8604C',
  }),
  lagoon: createDayPalette({
    sky: ['#0B86A3', '#4FD3D0', '#E4FFF2'],
    light: '#FFF9D6',
    far: '#7FD8CB',
    near: '#06465E',
    accent: '#FFA94D',
  }),
  blossom: createDayPalette({
    sky: ['#F78FB0', '#FFCBD3', '#FFF3E4'],
    light: '#FFFDF7',
    far: '#EDB0CB',
    near: '#64307A',
    accent: '#FF6587',
  }),
  meadow: createDayPalette({
    sky: ['#4FAEF0', '#B4E4FA', '#F6FBDD'],
    light: '#FFDF6E',
    far: '#B5DD8E',
    near: '#17603F',
    accent: '#FF7373',
  }),
  dusk: createDayPalette({
    sky: ['#2B3F8C', '#C76B98', '#FFB877'],
    light: '#FFE3A3',
    far: '#C26F90',
    near: '#1E1C4D',
    accent: '#FFB35C',
  }),
  sage: createDayPalette({
    sky: ['#F8DDB8', '#FFF0DB', '#FFD9B8'],
    light: '#F2704F',
    far: '#C4CFA8',
    near: '#275850',
    accent: '#E9673F',
  }),
  periwinkle: createDayPalette({
    sky: ['#7183EE', '#BFCBFF', '#FFE9F1'],
    light: '#FFF8E6',
    far: '#B3B8F2',
    near: '#30358C',
    accent: '#FFA45C',
  }),
  amber: createDayPalette({
    sky: ['#6FC0E8', '#FFE0B8', '#FFC48C'],
    light: '#FF7660',
    far: '#F4A56E',
    near: '#862F3E',
    accent: '#1F9AA5',
  }),
  mist: createDayPalette({
    sky: ['#93B9D9', '#D8E7F0', '#FFF4E8'],
    light: '#FFA88F',
    far: '#B5CADA',
    near: '#2C4C6A',
    accent: '#F2705A',
  }),
};

export const NIGHT_PALETTES = {
  midnight: createNightPalette({
    sky: ['#050926', '#171F55', '#35408A'],
    light: '#F8EBCB',
    far: '#283272',
    near: '#04071C',
  }),
  teal: createNightPalette({
    sky: ['#04182B', '#0C3F55', '#1F7482'],
    light: '#E4F4F7',
    far: '#155868',
    near: '#02121E',
  }),
  plum: createNightPalette({
    sky: ['#120828', '#351A55', '#73396F'],
    light: '#FCE3D0',
    far: '#502862',
    near: '#0C051C',
  }),
  slate: createNightPalette({
    sky: ['#061224', '#12305A', '#2C5E96'],
    light: '#EAF1FF',
    far: '#1F4676',
    near: '#030B19',
  }),
  ember: createNightPalette({
    sky: ['#0B0E2A', '#2A2450', '#8A4E58'],
    light: '#FFE2B0',
    far: '#4A3156',
    near: '#0A081C',
  }),
};

/** Returns the terrain colour at proximity, from 0 (the horizon) to 1 (the foreground). */
export function getTerrainColor(palette, proximity) {
  return mixColors(palette.far, palette.near, proximity);
}

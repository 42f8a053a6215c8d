import { DARK_COLORS, LIGHT_COLORS } from './colors';

/** sky starts on the last stop of skyGradient, which is drawn above the artwork. */
export const DAY_ARTWORK_COLORS = {
  skyGradient: 'primaryGradient',
  sky: [LIGHT_COLORS.primaryGradient[1], '#31B4F2', '#C4ECFF'],
  sun: ['#FFC56B', '#FF8566'],
  highlight: '#FFFFFF',
  headland: '#6DB6E6',
  waves: ['#3FA3E3', '#1F83CC', '#8FD0F5'],
  sail: '#FFFAF2',
  hull: '#0F3F73',
};

export const NIGHT_ARTWORK_COLORS = {
  skyGradient: 'nightGradient',
  sky: [DARK_COLORS.nightGradient[1], '#3F4A96', '#6374B8'],
  sun: ['#FFF6DC', '#F1DFB4'],
  highlight: '#FFF6DC',
  headland: '#2C3874',
  waves: ['#1F3068', '#172554', '#121D3C'],
  sail: '#DDE5F5',
  hull: '#080F1F',
};

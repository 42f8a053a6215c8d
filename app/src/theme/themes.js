import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { FONT_FAMILIES } from './fonts';

const { regular, semiBold, bold } = FONT_FAMILIES;

const SHARED_TOKENS = {
  fonts: FONT_FAMILIES,
  typography: {
    metric: { fontFamily: bold, fontSize: 36, lineHeight: 44 },
    headline: { fontFamily: bold, fontSize: 24, lineHeight: 31 },
    title: { fontFamily: bold, fontSize: 18, lineHeight: 24 },
    button: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
    body: { fontFamily: regular, fontSize: 15, lineHeight: 22 },
    bodyStrong: { fontFamily: bold, fontSize: 15, lineHeight: 20 },
    label: { fontFamily: semiBold, fontSize: 14, lineHeight: 20 },
    caption: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
  },
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 },
  radius: { control: 12, card: 16, panel: 20, dialog: 24, pill: 100 },
  duration: { tabChange: 180, transition: 200 },
  opacity: { pressed: 0.8, disabled: 0.45 },
  minTargetSize: 44,
};

export const LIGHT_THEME = {
  ...SHARED_TOKENS,
  isDark: false,
  colors: LIGHT_COLORS,
  shadow: {
    card: { boxShadow: '0px 2px 8px rgba(0, 0, 0, 0.06)' },
    button: { boxShadow: '0px 4px 8px rgba(22, 108, 181, 0.3)' },
    header: { boxShadow: '0px 4px 12px rgba(0, 0, 0, 0.15)' },
  },
};

export const DARK_THEME = {
  ...SHARED_TOKENS,
  isDark: true,
  colors: DARK_COLORS,
  shadow: {
    card: { boxShadow: '0px 2px 8px rgba(0, 0, 0, 0.24)' },
    button: { boxShadow: '0px 4px 8px rgba(0, 0, 0, 0.3)' },
    header: { boxShadow: '0px 4px 12px rgba(0, 0, 0, 0.4)' },
  },
};

import { findSwatchName } from '../domain/swatches';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { inset: 12, control: 16, card: 24, sheet: 32, pill: 999 };
export const MIN_TARGET_SIZE = 44;
export const TAB_BAR_HEIGHT = 64;
export const BRAND_GRADIENT = ['#8B5CF6', '#6D28D9'];

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

function createTextStyle(weight, fontSize, lineHeight, letterSpacing = 0) {
  return { fontFamily: FONT_FAMILIES[weight], fontSize, lineHeight, letterSpacing };
}

export const TYPOGRAPHY = {
  timer: createTextStyle('bold', 44, 48, -1.2),
  screenHeading: createTextStyle('bold', 28, 34, -0.8),
  sheetHeading: createTextStyle('bold', 22, 28, -0.5),
  cardHeading: createTextStyle('semibold', 18, 24, -0.3),
  body: createTextStyle('regular', 16, 22, -0.1),
  label: createTextStyle('semibold', 14, 20, -0.1),
  detail: createTextStyle('regular', 13, 18),
  caption: createTextStyle('medium', 12, 16),
};

const LIGHT_COLORS = {
  background: '#FAF8FD',
  surface: '#FFFFFF',
  surfaceMuted: '#F2EEF8',
  border: '#E9E4F2',
  text: '#1E1B2E',
  textMuted: '#625D76',
  accent: '#7C3AED',
  accentMuted: '#F1EAFE',
  onAccent: '#FFFFFF',
  danger: '#C62835',
  dangerMuted: '#FDECEE',
  warning: '#8F5200',
  warningMuted: '#FFF2D9',
  success: '#047857',
  backdrop: '#0F071A99',
};

const DARK_COLORS = {
  background: '#0F071A',
  surface: '#1B142B',
  surfaceMuted: '#2A223E',
  border: '#2F2745',
  text: '#F4F1FB',
  textMuted: '#ABA4C2',
  accent: '#B197FC',
  accentMuted: '#2E2153',
  onAccent: '#160C2B',
  danger: '#FF8F98',
  dangerMuted: '#3D1A28',
  warning: '#FBC56A',
  warningMuted: '#3A2A17',
  success: '#4ADEA5',
  backdrop: '#05020AB3',
};

const DARK_SWATCHES = {
  red: '#F87171',
  orange: '#FB923C',
  amber: '#FBBF24',
  lime: '#A3E635',
  green: '#34D399',
  teal: '#2DD4D0',
  sky: '#5CCBFA',
  blue: '#6B9DFB',
  violet: '#A78BFA',
  magenta: '#E879F9',
  pink: '#F472B6',
  slate: '#A3B1C6',
};

/** The opacities at which a priority's colour tints a surface. */
export const TINT_OPACITY = { faint: 0.05, soft: 0.14, strong: 0.2 };

export const THEMES = {
  light: {
    scheme: 'light',
    colors: LIGHT_COLORS,
    shadows: {
      control: '0 1px 4px #1E1B2E1F',
      card: '0 4px 16px #7C3AED0F',
      floating: '0 10px 28px #2E106529',
    },
    getPriorityColor: (colour) => colour,
  },
  dark: {
    scheme: 'dark',
    colors: DARK_COLORS,
    shadows: {
      control: '0 1px 4px #00000040',
      card: '0 4px 16px #00000033',
      floating: '0 10px 28px #00000080',
    },
    getPriorityColor: (colour) => DARK_SWATCHES[findSwatchName(colour)],
  },
};

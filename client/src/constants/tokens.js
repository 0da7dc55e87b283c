import { Platform } from 'react-native';

export const palette = {
  green: '#4CAF50',
  deepGreen: '#1B5E20',
  ink: '#1A1D1E',
  muted: '#5C6A72',
  white: '#FFFFFF',
  page: '#EFF7EE',
  field: '#F8F9FA',
  outline: '#8A969C',
  track: '#E6EAE6',
  divider: '#F0F0F0',
  scrim: 'rgba(0, 0, 0, 0.4)',
  frost: 'rgba(255, 255, 255, 0.75)',
  clear: 'transparent',
  orange: '#FF9800',
  blue: '#2196F3',
  red: '#F44336',
  backdrop: ['#E8F5E9', '#C8E6C9'],
  circles: ['rgba(165, 214, 167, 0.5)', 'rgba(129, 199, 132, 0.4)', 'rgba(226, 235, 240, 0.6)'],
};

/** Text and ground pairs, each with a contrast of 4.5 or more, and a stronger accent for bars. */
export const tones = {
  good: { text: '#2E7D32', ground: '#E8F5E9', accent: palette.green },
  soon: { text: '#92400E', ground: '#FFF3E0', accent: palette.orange },
  bad: { text: '#C62828', ground: '#FFEBEE', accent: palette.red },
  info: { text: '#0D5AA7', ground: '#E3F2FD', accent: palette.blue },
  extra: { text: '#6A1B9A', ground: '#F3E5F5', accent: '#9C27B0' },
  plain: { text: palette.muted, ground: palette.divider, accent: palette.outline },
};

export const slotLooks = {
  breakfast: { tone: 'soon', icon: 'sunny' },
  lunch: { tone: 'good', icon: 'restaurant' },
  dinner: { tone: 'info', icon: 'moon' },
  snack: { tone: 'extra', icon: 'cafe' },
};

export const placeIcons = {
  fridge: 'thermometer-outline',
  freezer: 'snow-outline',
  pantry: 'file-tray-stacked-outline',
};

export const space = { hair: 2, xs: 4, sm: 8, snug: 12, md: 16, lg: 24, xl: 32, xxl: 48 };

export const corners = { sm: 12, md: 16, lg: 20, xl: 24, sheet: 32, round: 999 };

export const sizes = {
  touch: 44,
  button: 52,
  tabBar: 64,
  icon: 22,
  smallIcon: 16,
  art: 32,
  checkbox: 26,
  thumbnail: 76,
  hero: 260,
  ring: 48,
  ringStroke: 4,
  bar: 6,
  line: 1,
  border: 2,
  edge: 4,
  handle: { width: 48, height: 6 },
  circles: [350, 450, 250],
  column: 640,
  tile: 76,
  swipe: 96,
  chart: 260,
  curve: 3,
};

export const typefaces = { body: 'JakartaMedium', strong: 'JakartaBold' };

// A browser makes its fallback for Japanese, Korean and Chinese bold only when asked by weight.
const FALLBACK_WEIGHT = Platform.select({ web: { fontWeight: '700' }, default: {} });

const face = (fontFamily, fontSize, lineHeight) => ({
  fontFamily,
  fontSize,
  lineHeight,
  ...(fontFamily === typefaces.strong && FALLBACK_WEIGHT),
});

export const textStyles = {
  display: face(typefaces.strong, 26, 32),
  title: face(typefaces.strong, 20, 26),
  section: face(typefaces.strong, 18, 24),
  strong: face(typefaces.strong, 16, 21),
  input: face(typefaces.body, 16, 22),
  body: face(typefaces.body, 15, 22),
  label: face(typefaces.strong, 14, 19),
  small: face(typefaces.body, 13, 18),
  badge: face(typefaces.strong, 12, 16),
  tab: face(typefaces.strong, 11, 14),
};

export const shadows = {
  soft: '0 2px 8px rgba(0, 0, 0, 0.06)',
  raised: '0 8px 24px rgba(0, 0, 0, 0.12)',
  green: '0 4px 12px rgba(76, 175, 80, 0.25)',
  solid: `4px 4px 0 ${palette.ink}`,
};

export const feedback = {
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.45 },
};

export const durations = { slide: 180, toast: 3000, toastWithAction: 8000 };

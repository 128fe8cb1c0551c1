const LIGHT = {
  page: '#f8f8f8',
  card: '#ffffff',
  border: '#e0e0e0',
  controlEdge: '#d0d0d0',
  text: '#1a1a1a',
  secondary: '#555555',
  muted: '#6b6b6b',
  primary: '#6200ee',
  onPrimary: '#ffffff',
  error: '#c62828',
  success: '#2e7d32',
  pending: '#92400e',
  primaryTint: '#ede0fd',
  errorTint: '#fdecec',
  successTint: '#edf7ee',
  pendingTint: '#fef0d6',
  mutedTint: '#f0f0f0',
  backdrop: '#00000080',
  onDisc: '#ffffff',
};

const DARK = {
  ...LIGHT,
  page: '#0f0f0f',
  card: '#1c1c1e',
  border: '#2c2c2e',
  controlEdge: '#48484a',
  text: '#f2f2f7',
  secondary: '#aeaeb2',
  muted: '#98989f',
  primary: '#bb86fc',
  onPrimary: '#000000',
  error: '#ff453a',
  success: '#30d158',
  pending: '#fbbf24',
  primaryTint: '#2d2340',
  errorTint: '#2b1413',
  successTint: '#15301d',
  pendingTint: '#3b2f14',
  mutedTint: '#2c2c2e',
  backdrop: '#000000b3',
};

export const PALETTES = {light: LIGHT, dark: DARK};

// White initials reach 4.5:1 on each of these.
export const DISC_COLORS = [
  '#4f46e5',
  '#be123c',
  '#b45309',
  '#047857',
  '#1d4ed8',
  '#7c3aed',
];

export const space = {xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24};
export const radius = {field: 12, card: 14, pill: 999};
export const TOUCH_SIZE = 44;
export const FIELD_HEIGHT = 48;

// Each weight is its own font file, so none of these may get a fontWeight too.
const face = (weight, fontSize, lineHeight, more) => ({
  fontFamily: `Roboto-${weight}`,
  fontWeight: 'normal',
  letterSpacing: 0,
  fontSize,
  lineHeight,
  ...more,
});
const TABULAR = {fontVariant: ['tabular-nums']};

export const type = {
  display: face('Black', 26, 32),
  title: face('Bold', 21, 27),
  heading: face('Bold', 17, 22),
  strong: face('Bold', 16, 21),
  body: face('Regular', 16, 21),
  detail: face('Regular', 14, 19),
  caption: face('Regular', 13, 17),
  action: face('Bold', 14, 19),
  badge: face('Bold', 12, 16),
  label: face('Bold', 12, 16, {textTransform: 'uppercase', letterSpacing: 0.6}),
  figure: face('Bold', 15, 21, {...TABULAR, textAlign: 'right'}),
  bigFigure: face('Bold', 22, 28, TABULAR),
};

/** Every colour, size and radius of the app. Tailwind's classes are generated from this file. */

const light = {
  'header-top': '#2FCCAC',
  'header-foot': '#24A88C',
  'header-ink': '#052E27',
  'header-disc': '#FFFFFF40',
  main: '#2FCCAC',
  'main-ink': '#052E27',
  page: '#F9FAFB',
  card: '#FFFFFF',
  inset: '#F8FAFC',
  line: '#E5E7EB',
  outline: '#8A94A0',
  scrim: '#00000080',
  ink: '#1A1A1A',
  soft: '#4A5565',
  link: '#0B7560',
  tint: '#E6FAF5',
  bar: '#1FA085',
  'green-ink': '#166534',
  'green-fill': '#D1FAE5',
  'green-mark': '#16A34A',
  'yellow-ink': '#713F12',
  'yellow-fill': '#FEF9C2',
  'yellow-mark': '#B97F04',
  'orange-ink': '#9A3412',
  'orange-fill': '#FFEDD4',
  'orange-mark': '#EA580C',
  'red-ink': '#B91C1C',
  'red-fill': '#FEE2E2',
  'red-mark': '#DC2626',
  'crimson-ink': '#FFFFFF',
  'crimson-fill': '#7F1D1D',
  'crimson-mark': '#7F1D1D',
  'blue-ink': '#1E40AF',
  'blue-fill': '#DBEAFE',
  'blue-mark': '#2563EB',
  'grey-ink': '#374151',
  'grey-fill': '#F3F4F6',
  'grey-mark': '#6B7280',
};

export type ColourName = keyof typeof light;
export type Palette = Record<ColourName, string>;

const dark: Palette = {
  ...light,
  'header-top': '#0F5F50',
  'header-foot': '#0A4338',
  'header-ink': '#F3F4F6',
  'header-disc': '#FFFFFF1F',
  page: '#0D1514',
  card: '#16211F',
  inset: '#1E2B28',
  line: '#2A3734',
  outline: '#6B7B77',
  scrim: '#000000B3',
  ink: '#F3F4F6',
  soft: '#A9B5B2',
  link: '#4FDDBF',
  tint: '#123A33',
  bar: '#2FCCAC',
  'green-ink': '#86EFAC',
  'green-fill': '#14391F',
  'green-mark': '#4ADE80',
  'yellow-ink': '#FDE68A',
  'yellow-fill': '#40330A',
  'yellow-mark': '#FACC15',
  'orange-ink': '#FDBA74',
  'orange-fill': '#47240D',
  'orange-mark': '#FB923C',
  'red-ink': '#FCA5A5',
  'red-fill': '#4C1414',
  'red-mark': '#F87171',
  'crimson-mark': '#E11D48',
  'blue-ink': '#93C5FD',
  'blue-fill': '#16294F',
  'blue-mark': '#60A5FA',
  'grey-ink': '#D1D5DB',
  'grey-fill': '#2A3734',
  'grey-mark': '#A9B5B2',
};

export const PALETTES = { light, dark };

export const FONTS = {
  regular: 'Poppins-Regular',
  strong: 'Poppins-Medium',
  heavy: 'Poppins-Bold',
};

/** Font size and line height. */
export const TEXT_SIZES = {
  hero: [48, 60],
  display: [30, 36],
  headline: [24, 32],
  title: [20, 28],
  lead: [18, 28],
  body: [16, 24],
  detail: [14, 20],
  caption: [12, 16],
} satisfies Record<string, [number, number]>;

/** How far text follows a phone’s setting. */
export const MAX_TEXT_SCALE = 2;

export const RADII = {
  none: 0,
  input: 12,
  card: 16,
  button: 20,
  hero: 24,
  header: 32,
  sheet: 40,
  full: 9999,
};

export const SHADOWS = {
  low: '0px 2px 8px rgba(0, 0, 0, 0.06)',
  raised: '0px 6px 16px rgba(36, 168, 140, 0.4)',
};

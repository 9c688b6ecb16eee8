import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { FONTS, PALETTES, RADII, SHADOWS, TEXT_SIZES } from './src/shared/ui/theme/tokens';

const mapValues = <From, To>(
  table: Record<string, From>,
  convert: (value: From, key: string) => To,
): Record<string, To> =>
  Object.fromEntries(Object.entries(table).map(([key, value]) => [key, convert(value, key)]));

const forPhone = (process.env.NATIVEWIND_OS ?? 'web') !== 'web';

// A phone enlarges text by itself. In a browser rem does that, while space stays in px.
const textSize = (px: number): string => (forPhone ? `${px}px` : `${px / 16}rem`);
const halfSteps = Array.from({ length: 129 }, (_, index) => index / 2);

// NativeWind's own shadows are elevations on Android, which lift a view over its later siblings.
const shadows = plugin(({ addUtilities }) => {
  for (const [name, shadow] of Object.entries(SHADOWS)) {
    addUtilities({
      [`.shadow-${name}`]: forPhone ? { '-rn-box-shadow': `"${shadow}"` } : { boxShadow: shadow },
    });
  }
});

// A phone ignores the basis of a row's only child that both grows and shrinks, so the row would
// never wrap. Capping the child at the row's width does the shrinking instead.
const wrappingBasis = plugin(({ matchUtilities }) => {
  matchUtilities({ basis: (flexBasis) => ({ flexBasis, flexShrink: '0', maxWidth: '100%' }) });
});

export default {
  content: ['./src/**/*.{ts,tsx}', '!./src/**/*.test.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no module types
  presets: [require('nativewind/preset')],
  corePlugins: { flexBasis: false },
  // Otherwise a browser works out some fifty unused variables for every element.
  experimental: { optimizeUniversalDefaults: !forPhone },
  plugins: [shadows, wrappingBasis],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      // Tailwind's base styles colour placeholders with this one.
      gray: { 400: 'var(--soft)' },
      ...mapValues(PALETTES.light, (_, name) => `var(--${name})`),
    },
    spacing: { px: '1px', ...Object.fromEntries(halfSteps.map((n) => [n, `${n * 4}px`])) },
    fontSize: mapValues(TEXT_SIZES, ([size, line]): [string, string] => [
      textSize(size),
      textSize(line),
    ]),
    borderRadius: mapValues(RADII, (px) => `${px}px`),
    extend: {
      fontFamily: mapValues(FONTS, (name) => [name, 'sans-serif']),
      maxWidth: { app: '560px' },
    },
  },
} satisfies Config;

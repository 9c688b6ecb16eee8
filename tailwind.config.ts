import type { Config } from 'tailwindcss';

import { FONTS, PALETTES, RADII, SHADOWS, TEXT_SIZES } from './src/shared/ui/theme/tokens';

const mapValues = <From, To>(
  table: Record<string, From>,
  convert: (value: From, key: string) => To,
): Record<string, To> =>
  Object.fromEntries(Object.entries(table).map(([key, value]) => [key, convert(value, key)]));

// Text is sized in rem and space in px, so a larger browser font acts like a larger phone font.
const rem = (px: number): string => `${px / 16}rem`;
const halfSteps = Array.from({ length: 129 }, (_, index) => index / 2);

export default {
  content: ['./src/**/*.{ts,tsx}', '!./src/**/*.test.{ts,tsx}'],
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no module types
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      // Tailwind's base styles colour placeholders with this one.
      gray: { 400: 'var(--soft)' },
      ...mapValues(PALETTES.light, (_, name) => `var(--${name})`),
    },
    spacing: { px: '1px', ...Object.fromEntries(halfSteps.map((n) => [n, `${n * 4}px`])) },
    fontSize: mapValues(TEXT_SIZES, ([size, line]): [string, string] => [rem(size), rem(line)]),
    borderRadius: mapValues(RADII, (px) => `${px}px`),
    extend: {
      fontFamily: mapValues(FONTS, (name) => [name, 'sans-serif']),
      boxShadow: SHADOWS,
      maxWidth: { app: '560px' },
    },
  },
} satisfies Config;

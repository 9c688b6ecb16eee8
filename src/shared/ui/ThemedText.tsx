import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { MAX_TEXT_SCALE, type ColourName } from './theme/tokens';
import { usePalette } from './theme/useTheme';

const SIZES = {
  hero: 'text-hero',
  display: 'text-display',
  headline: 'text-headline',
  title: 'text-title',
  lead: 'text-lead',
  body: 'text-body',
  detail: 'text-detail',
  caption: 'text-caption',
  fixed: 'text-[12px] leading-[16px]',
};
const WEIGHTS = { regular: 'font-regular', strong: 'font-strong', heavy: 'font-heavy' };

interface Props extends TextProps {
  size?: keyof typeof SIZES;
  weight?: keyof typeof WEIGHTS;
  colour?: ColourName;
}

export function ThemedText({
  size = 'body',
  weight = 'regular',
  colour = 'ink',
  className = '',
  style,
  ...text
}: Props): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      {...text}
      className={`${SIZES[size]} ${WEIGHTS[weight]} ${className}`}
      style={[{ color: usePalette()[colour] }, style]}
    />
  );
}

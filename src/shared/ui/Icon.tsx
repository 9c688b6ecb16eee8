import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Tone } from '@/shared/utils/tone';

import type { ColourName } from './theme/tokens';
import { usePalette } from './theme/useTheme';

// What Feather lacks, drawn on its 24-point grid.
const DRAWN = {
  syringe:
    'M2 22l4-4M4.5 16.5l3 3L18 9l-3-3zM13.5 4.5l6 6M16.5 7.5L20 4M18 2l4 4M8 13l1.5 1.5M11 10l1.5 1.5',
  cutlery: 'M4 2v6a3.5 3.5 0 0 0 7 0V2M7.5 2v20M20 22V2c-3 1.5-5 5-5 12h5',
};

const isDrawn = (name: string): name is keyof typeof DRAWN => name in DRAWN;

export type IconName = ComponentProps<typeof Feather>['name'] | keyof typeof DRAWN;

export const ICON_FONT = Feather.font;

interface IconProps {
  name: IconName;
  colour?: ColourName;
  size?: number;
}

/** Decoration only: the words or the control around it carry the meaning. */
export function Icon({ name, colour = 'soft', size = 20 }: IconProps): ReactElement {
  const color = usePalette()[colour];
  if (!isDrawn(name)) return <Feather aria-hidden name={name} size={size} color={color} />;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={DRAWN[name]}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

/** An icon on a pastel square, in the app's tint unless a tone says more. */
export function IconTile({ name, tone }: { name: IconName; tone?: Tone }): ReactElement {
  const backgroundColor = usePalette()[tone ? (`${tone}-fill` as const) : 'tint'];
  return (
    <View
      className="h-10 w-10 items-center justify-center rounded-card"
      style={{ backgroundColor }}
    >
      <Icon name={name} colour={tone ? `${tone}-ink` : 'link'} size={18} />
    </View>
  );
}

import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/shared/utils/tone';

import type { ColourName } from './theme/tokens';
import { usePalette } from './theme/useTheme';

export type IconName = ComponentProps<typeof Feather>['name'];

export const ICON_FONT = Feather.font;

interface IconProps {
  name: IconName;
  colour?: ColourName;
  size?: number;
}

/** Decoration only: the words or the control around it carry the meaning. */
export function Icon({ name, colour = 'soft', size = 20 }: IconProps): ReactElement {
  return <Feather aria-hidden name={name} size={size} color={usePalette()[colour]} />;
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

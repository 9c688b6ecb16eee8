import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Where it sits: on the gradient header, or bare on a card. */
  on?: 'header' | 'card';
  disabled?: boolean;
}

export function RoundButton({
  icon,
  label,
  onPress,
  on = 'header',
  disabled,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      className={`h-12 w-12 items-center justify-center rounded-full ${on === 'header' ? 'bg-header-disc' : ''} ${disabled ? 'opacity-30' : 'opacity-100'}`}
    >
      <Icon name={icon} size={22} colour={on === 'header' ? 'header-ink' : 'ink'} />
    </Touchable>
  );
}

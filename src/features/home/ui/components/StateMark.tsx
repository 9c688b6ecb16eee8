import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/shared/ui/Icon';
import type { ColourName } from '@/shared/ui/theme/tokens';

const MARKS = {
  open: { disc: 'border-2 border-outline bg-card', icon: undefined, colour: 'soft' },
  add: { disc: 'border-2 border-outline bg-card', icon: 'plus', colour: 'soft' },
  done: { disc: 'bg-green-fill', icon: 'check', colour: 'green-ink' },
  skipped: { disc: 'bg-grey-fill', icon: 'minus', colour: 'grey-ink' },
  missed: { disc: 'bg-red-fill', icon: 'alert-circle', colour: 'red-ink' },
  later: { disc: 'bg-grey-fill', icon: 'clock', colour: 'soft' },
} satisfies Record<string, { disc: string; icon?: IconName; colour: ColourName }>;

export type Mark = keyof typeof MARKS;

/** The disc before a line. The line's words say the same. */
export function StateMark({ mark }: { mark: Mark }): ReactElement {
  const { disc, icon, colour } = MARKS[mark];
  return (
    <View className={`h-7 w-7 items-center justify-center rounded-full ${disc}`}>
      {icon && <Icon name={icon} colour={colour} size={16} />}
    </View>
  );
}

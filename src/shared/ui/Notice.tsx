import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import type { Tone } from '@/shared/utils/tone';

import { Icon, type IconName } from './Icon';
import { usePalette } from './theme/useTheme';
import { ThemedText } from './ThemedText';

interface Props {
  text: string;
  /** Red and crimson notices are alerts, which screen readers speak at once. */
  tone?: Tone;
  icon?: IconName;
  /** A cause or a button, under the text. */
  children?: ReactNode;
}

export function Notice({ text, tone, icon, children }: Props): ReactElement {
  const urgent = tone === 'red' || tone === 'crimson';
  const colour = tone ? (`${tone}-ink` as const) : 'ink';
  const backgroundColor = usePalette()[tone ? (`${tone}-fill` as const) : 'tint'];
  useAnnouncement(urgent ? text : undefined);
  return (
    <View
      role={urgent ? 'alert' : 'status'}
      className="gap-2 rounded-card p-3"
      style={{ backgroundColor }}
    >
      <View className="flex-row items-start gap-3">
        <Icon name={icon ?? (urgent ? 'alert-triangle' : 'info')} colour={colour} />
        <ThemedText
          size="detail"
          weight={urgent ? 'strong' : 'regular'}
          colour={colour}
          className="flex-1"
        >
          {text}
        </ThemedText>
      </View>
      {children}
    </View>
  );
}

/** Shows an action's failure, if it has one. */
export function Problem({ text }: { text: string | undefined }): ReactElement | null {
  return text ? <Notice tone="red" text={text} /> : null;
}

import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/shared/ui/Icon';
import { ThemedText } from '@/shared/ui/ThemedText';
import { Touchable } from '@/shared/ui/Touchable';

interface Props {
  icon: IconName;
  words: string;
  action?: string;
  onPress: () => void;
}

/** Says in one line how something is set, until a tap opens its fields. */
export function SettingRow({ icon, words, action = 'Change', onPress }: Props): ReactElement {
  return (
    <Touchable
      aria-label={`${words}. ${action}`}
      onPress={() => onPress()}
      className="min-h-12 flex-row flex-wrap content-center items-center gap-x-3 rounded-card bg-inset px-3"
    >
      <Icon name={icon} colour="link" />
      <ThemedText className="shrink grow">{words}</ThemedText>
      <ThemedText size="detail" weight="strong" colour="link">
        {action}
      </ThemedText>
    </Touchable>
  );
}

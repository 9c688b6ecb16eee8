import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon, type IconName } from './Icon';
import { usePalette } from './theme/useTheme';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

const LOOKS = {
  main: { box: 'bg-main', ink: 'main-ink' },
  quiet: { box: 'bg-tint', ink: 'link' },
  danger: { box: 'bg-red-fill', ink: 'red-ink' },
  link: { box: '', ink: 'link' },
} as const;

interface Props {
  label: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  /** For a button inside a row or a card's heading. */
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** A fuller name for screen readers, where several buttons share a label. */
  spokenLabel?: string;
}

export function ActionButton({
  label,
  onPress,
  look = 'main',
  icon,
  compact,
  busy,
  disabled,
  spokenLabel,
}: Props): ReactElement {
  const { box, ink } = LOOKS[look];
  const palette = usePalette();
  const padding = look === 'link' ? 'px-1' : compact ? 'px-3' : 'px-5';
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      aria-label={spokenLabel ?? label}
      className={`min-w-12 max-w-full flex-row items-center justify-center gap-2 rounded-button py-2 ${box} ${padding} ${compact ? 'min-h-12' : 'min-h-14'} ${disabled ? 'opacity-50' : 'opacity-100'}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        icon && <Icon name={icon} colour={ink} />
      )}
      <ThemedText
        size={compact ? 'detail' : 'body'}
        weight="strong"
        colour={ink}
        className="shrink text-center"
      >
        {label}
      </ThemedText>
    </Touchable>
  );
}

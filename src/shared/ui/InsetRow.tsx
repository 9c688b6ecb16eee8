import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/shared/utils/tone';

import { Icon, IconTile, type IconName } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface RowText {
  icon?: IconName;
  tone?: Tone;
  title: ReactNode;
  subtitle?: ReactNode;
}

function RowContent({ icon, tone, title, subtitle }: RowText): ReactElement {
  return (
    // With large text the icon moves above the words instead of squeezing them.
    <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
      {icon && <IconTile name={icon} tone={tone} />}
      <View className="shrink grow basis-[6.5rem]">
        <ThemedText>{title}</ThemedText>
        {subtitle ? (
          <ThemedText size="detail" colour="soft">
            {subtitle}
          </ThemedText>
        ) : null}
      </View>
    </View>
  );
}

const BOX = 'min-h-16 flex-row items-center gap-3 rounded-card bg-inset px-3 py-2';

interface InsetRowProps extends RowText {
  onPress?: () => void;
  onLongPress?: () => void;
  /** Makes the row a checkbox. */
  selected?: boolean;
  /** A badge or a button of its own. It drops below the text when both do not fit. */
  trailing?: ReactNode;
  /** Shown under the row, in line with its text. */
  children?: ReactNode;
}

export function InsetRow({
  onPress,
  onLongPress,
  selected,
  trailing,
  children,
  ...text
}: InsetRowProps): ReactElement {
  const Body = onPress ? Touchable : View;
  return (
    <View className="rounded-card bg-inset px-3 py-2">
      <View className="flex-row flex-wrap items-center justify-end gap-x-2">
        <Body
          {...(onPress && { onPress, onLongPress })}
          {...(selected !== undefined && { role: 'checkbox', 'aria-checked': selected })}
          className="min-h-12 shrink grow flex-row items-center gap-3 basis-[10.5rem]"
        >
          <RowContent {...text} />
        </Body>
        {trailing}
      </View>
      {children ? <View className={text.icon ? 'pl-13' : ''}>{children}</View> : null}
    </View>
  );
}

interface PlainRowText extends RowText {
  title: string;
  subtitle?: string;
}

/** A screen reader says both lines, with a pause between them. */
const spokenName = ({ title, subtitle }: PlainRowText): string =>
  subtitle ? `${title}; ${subtitle}` : title;

interface LinkRowProps extends PlainRowText {
  onPress: () => void;
}

/** A row that leads somewhere. */
export function LinkRow({ onPress, ...text }: LinkRowProps): ReactElement {
  return (
    <Touchable aria-label={spokenName(text)} onPress={() => onPress()} className={BOX}>
      <RowContent {...text} />
      <Icon name="chevron-right" />
    </Touchable>
  );
}

interface ToggleRowProps extends PlainRowText {
  on: boolean;
  onChange: (on: boolean) => void;
  disabled?: boolean;
}

/** A switch whose whole row is the touch target. */
export function ToggleRow({ on, onChange, disabled, ...text }: ToggleRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={on}
      aria-label={spokenName(text)}
      disabled={disabled}
      onPress={() => onChange(!on)}
      className={BOX}
    >
      <RowContent {...text} />
      <View
        className={`h-8 w-13 justify-center rounded-full px-1 ${on ? 'items-end bg-link' : 'items-start bg-outline'}`}
      >
        <View className="h-6 w-6 items-center justify-center rounded-full bg-card">
          {on && <Icon name="check" size={14} colour="link" />}
        </View>
      </View>
    </Touchable>
  );
}

import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';

import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface ChoiceProps {
  label: string;
  picked: boolean;
  onPress: () => void;
  /** A `button` opens something; the other two are picked directly. */
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconName;
  spokenLabel?: string;
  /** Shortens a long label with an ellipsis. */
  oneLine?: boolean;
  /** A circle, for a label of two letters. */
  round?: boolean;
  /** Ends with a chevron, for a button that shows one choice out of a list. */
  opensList?: boolean;
}

/** An outlined pill that tints when picked. */
export function Choice({
  label,
  picked,
  onPress,
  role = 'radio',
  icon,
  spokenLabel,
  oneLine,
  round,
  opensList,
}: ChoiceProps): ReactElement {
  const colour = picked ? 'link' : 'ink';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : picked}
      aria-label={spokenLabel ?? label}
      onPress={() => onPress()}
      className={`min-h-12 min-w-12 max-w-full flex-row items-center justify-center gap-1.5 rounded-hero border py-1 ${round ? 'px-2' : 'px-4'} ${picked ? 'border-link bg-tint' : 'border-line bg-card'}`}
    >
      {icon && <Icon name={icon} size={16} colour={colour} />}
      <ThemedText
        size="detail"
        weight={picked ? 'strong' : 'regular'}
        colour={colour}
        numberOfLines={oneLine ? 1 : undefined}
        className={oneLine ? 'max-w-48 shrink' : 'min-w-0 shrink'}
      >
        {label}
      </ThemedText>
      {opensList && <Icon name="chevron-down" size={16} colour={colour} />}
    </Touchable>
  );
}

export interface Option<Value> {
  value: Value;
  label: string;
}

/** Turns a table of labels into options, in the table's order. */
export const optionsOf = <Value extends string>(labels: Record<Value, string>): Option<Value>[] =>
  (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));

interface GroupProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** One line that scrolls sideways to the screen's edges, instead of wrapping. */
  scrolls?: boolean;
}

export function ChoiceGroup<Value>({
  label,
  options,
  value,
  onChange,
  scrolls,
}: GroupProps<Value>): ReactElement {
  const choices = options.map((option) => (
    <Choice
      key={option.label}
      label={option.label}
      picked={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
  if (scrolls) {
    return (
      <ChoiceStrip
        role="radiogroup"
        label={label}
        startAt={options.findIndex((option) => option.value === value)}
      >
        {choices}
      </ChoiceStrip>
    );
  }
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {choices}
    </View>
  );
}

interface StripProps {
  role: 'radiogroup' | 'group';
  label: string;
  /** The choice that must be in view at first. */
  startAt?: number;
  children: ReactElement[];
}

const PEEK = 60;

/** Choices on one line that scrolls sideways to the screen's edges. */
export function ChoiceStrip({ role, label, startAt, children }: StripProps): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const [unrevealed, setUnrevealed] = useState(startAt);
  function reveal({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    scroll.current?.scrollTo({ x: Math.max(0, layout.x - PEEK), animated: false });
    setUnrevealed(undefined);
  }
  return (
    <ScrollView
      ref={scroll}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-5 shrink-0 grow-0"
    >
      <View role={role} aria-label={label} className="flex-row gap-2 px-5">
        {children.map((choice, index) => (
          <View key={choice.key} onLayout={index === unrevealed && index > 1 ? reveal : undefined}>
            {choice}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

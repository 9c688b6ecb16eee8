import { useState, type ReactElement } from 'react';
import { TextInput } from 'react-native';

import { FieldError } from '@/shared/ui/TextField';
import { usePalette } from '@/shared/ui/theme/useTheme';

import { isComplete } from '../../domain/entryChecks';
import { KINDS } from '../../domain/kinds';
import type { NumberField } from '../../domain/kinds/kind';
import type { PartProps } from './partProps';

const SIZES = { hero: 'text-hero', display: 'text-display', headline: 'text-headline' };

// Typed from habit between two numbers, after the cursor has moved on by itself.
const LEADING_SEPARATOR = /^[/\s]+/;

interface Props extends PartProps {
  field: NumberField;
  size: keyof typeof SIZES;
  className: string;
  /** Where the field's own label would not tell it from its neighbours. */
  spokenLabel?: string;
}

/** An underlined number. The cursor moves on to the reading's next one when this is complete. */
export function NumberBox({ field, size, className, spokenLabel, ...part }: Props): ReactElement {
  const { draft, change, place, faults, boxes, autoFocus, onSubmit } = part;
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const { fields } = KINDS[draft.type];
  const index = fields.indexOf(field);
  const [previous, next] = [fields[index - 1], fields[index + 1]];
  const scale = field.scale(draft.units);
  const typed = draft.offScale ? '' : (draft.numbers[field.key] ?? '');

  function type(input: string): void {
    const text = input.replace(LEADING_SEPARATOR, '');
    change(({ numbers }) => ({ numbers: { ...numbers, [field.key]: text }, offScale: undefined }));
    const movesOn = next && !draft.numbers[next.key] && text.length > typed.length;
    if (movesOn && isComplete(text, scale)) boxes.focus(place, next.key);
  }

  function submit(): void {
    if (!next) onSubmit();
    else if (typed !== '' || field.optional) boxes.focus(place, next.key);
  }

  const line = faults[field.key] ? 'border-red-ink' : focused ? 'border-link' : 'border-outline';
  return (
    <TextInput
      ref={(box) => boxes.register(place, field.key, box)}
      aria-label={spokenLabel ?? field.label}
      aria-invalid={Boolean(faults[field.key])}
      value={typed}
      onChangeText={type}
      onKeyPress={({ nativeEvent: { key } }) => {
        if (key === 'Backspace' && typed === '') boxes.focus(place, previous?.key);
      }}
      onSubmitEditing={submit}
      submitBehavior="submit"
      blurOnSubmit={false}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      inputMode={(scale.typedDecimals ?? scale.decimals) > 0 ? 'decimal' : 'numeric'}
      autoFocus={autoFocus && index === 0}
      autoComplete="off"
      placeholder={draft.offScale}
      placeholderTextColor={palette.ink}
      maxFontSizeMultiplier={1.5}
      className={`min-h-12 max-w-full border-b-2 p-0 font-regular text-ink web:outline-none ${SIZES[size]} ${line} ${className}`}
    />
  );
}

/** What is wrong with a reading's numbers. With `named`, each message says which number it means. */
export function NumberFaults({
  draft,
  faults,
  named,
}: Pick<PartProps, 'draft' | 'faults'> & { named: boolean }): ReactElement[] {
  return KINDS[draft.type].fields.map(({ key, label }) => {
    const problem = faults[key]?.problem;
    const prefix = named && !problem?.startsWith(label) ? `${label}: ` : '';
    return <FieldError key={key} text={problem && `${prefix}${problem}`} />;
  });
}

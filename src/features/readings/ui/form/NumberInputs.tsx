import { useRef, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { FieldError, TextField } from '@/shared/ui/TextField';
import { usePalette } from '@/shared/ui/theme/useTheme';
import { ThemedText } from '@/shared/ui/ThemedText';

import type { DraftFaults } from '../../domain/draft';
import { KINDS } from '../../domain/kinds';
import type { NumberField } from '../../domain/kinds/kind';
import type { FieldProps } from './useReadingForm';

interface Props extends FieldProps {
  faults: DraftFaults;
  focused: boolean;
  onSubmit: () => void;
}

/** One large number, or a labelled box for each of several. */
export function NumberInputs({ draft, change, faults, focused, onSubmit }: Props): ReactElement {
  const palette = usePalette();
  const boxes = useRef<(TextInput | null)[]>([]);
  const { fields } = KINDS[draft.type];
  const [main] = fields;

  function inputProps({ key, scale }: NumberField, index: number): TextInputProps {
    const { decimals, typedDecimals = decimals } = scale(draft.units);
    return {
      value: draft.numbers[key] ?? '',
      onChangeText: (text) =>
        change({ numbers: { ...draft.numbers, [key]: text }, offScale: undefined }),
      inputMode: typedDecimals > 0 ? 'decimal' : 'numeric',
      autoFocus: focused && index === 0 && !main.optional,
      autoComplete: 'off',
      submitBehavior: 'submit',
      onSubmitEditing: onSubmit,
    };
  }

  if (fields.length > 1) {
    return (
      <View className="flex-row flex-wrap gap-2 self-stretch pb-1">
        {fields.map((field, index) => (
          <View key={field.key} className="shrink grow basis-[8rem]">
            <TextField
              {...inputProps(field, index)}
              ref={(box) => void (boxes.current[index] = box)}
              onSubmitEditing={() => {
                const next = boxes.current[index + 1];
                if (next) next.focus();
                else onSubmit();
              }}
              large={!field.optional}
              label={field.label}
              placeholder={field.optional ? 'Optional' : undefined}
              suffix={field.scale(draft.units).unit}
              error={faults[field.key]?.problem}
            />
          </View>
        ))}
      </View>
    );
  }

  const { unit } = main.scale(draft.units);
  return (
    <>
      <View className="max-w-full flex-row flex-wrap items-end justify-center gap-x-2">
        <TextInput
          {...inputProps(main, 0)}
          {...(draft.offScale && { value: '', placeholder: draft.offScale })}
          aria-label={main.label}
          aria-invalid={Boolean(faults[main.key])}
          placeholderTextColor={palette.ink}
          maxFontSizeMultiplier={1.5}
          className="w-[10rem] max-w-full border-b-2 border-link p-0 text-center font-regular text-hero text-ink web:outline-none"
        />
        <ThemedText size="detail" colour="soft" className="pb-2">
          {main.optional ? `${unit} ${main.label.toLowerCase()}` : unit}
        </ThemedText>
      </View>
      <FieldError text={faults[main.key]?.problem} />
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { systemClock } from '@/shared/clock/systemClock';
import { useClock } from '@/shared/hooks/useClock';
import { nameTime } from '@/shared/utils/dateWords';

import type { DateTimeFieldProps } from './dateTimeFieldProps';
import { FieldError, FieldLabel } from './TextField';
import { useScheme } from './theme/useTheme';
import { ThemedText } from './ThemedText';

export function DateTimeField({
  label,
  mode,
  value,
  onChange,
  error,
}: DateTimeFieldProps): ReactElement {
  // Holds a half-typed value, such as the year 0020 on the way to 2026.
  const [unfinished, setUnfinished] = useState<string>();
  // A browser's own field keeps the browser's hour style, so a different one is written under it.
  const { hourStyle } = useClock();
  const restyled = mode === 'time' && hourStyle !== systemClock().hourStyle;
  return (
    <View className="max-w-full grow gap-1">
      <FieldLabel text={label} />
      <input
        type={mode}
        aria-label={label}
        aria-invalid={Boolean(error)}
        required
        {...(mode === 'date' && { min: '1900-01-01', max: '9999-12-31' })}
        value={unfinished ?? value}
        onChange={({ target }) => {
          setUnfinished(target.validity.valid ? undefined : target.value);
          if (target.validity.valid) onChange(target.value);
        }}
        onBlur={() => setUnfinished(undefined)}
        style={{ colorScheme: useScheme() }}
        className="min-h-12 min-w-0 max-w-full rounded-input border border-line bg-inset px-3 font-regular text-body text-ink"
      />
      {restyled && (
        <ThemedText size="detail" colour="soft">
          {nameTime(value)}
        </ThemedText>
      )}
      <FieldError text={error} />
    </View>
  );
}

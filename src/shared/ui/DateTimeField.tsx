import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { formatDay } from '@/shared/utils/dateWords';
import { clockOf, dayOf, localInstant, toZonedTime } from '@/shared/utils/days';

import type { DateTimeFieldProps } from './dateTimeFieldProps';
import { Icon } from './Icon';
import { FieldError, FieldLabel } from './TextField';
import { useScheme } from './theme/useTheme';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

// No clock change falls on this day, so every time of day exists on it.
const PLAIN_DAY = '2026-01-15';

export function DateTimeField({
  label,
  mode,
  value,
  onChange,
  error,
}: DateTimeFieldProps): ReactElement {
  const scheme = useScheme();
  const shown = mode === 'date' ? formatDay(value) : value;
  const picker = {
    mode,
    value: new Date(
      mode === 'date' ? localInstant(value, '12:00') : localInstant(PLAIN_DAY, value),
    ),
    onValueChange: (_: unknown, picked: Date): void =>
      onChange((mode === 'date' ? dayOf : clockOf)(toZonedTime(picked.getTime()))),
  };
  return (
    <View className="grow gap-1">
      <FieldLabel text={label} />
      {Platform.OS === 'ios' ? (
        <View className="min-h-12 items-start justify-center">
          <DateTimePicker
            {...picker}
            accessibilityLabel={label}
            display="compact"
            themeVariant={scheme}
          />
        </View>
      ) : (
        <Touchable
          aria-label={`${label}, ${shown}`}
          onPress={() => DateTimePickerAndroid.open(picker)}
          className="min-h-12 flex-row items-center gap-2 rounded-input border border-line bg-inset px-3"
        >
          <Icon name={mode === 'date' ? 'calendar' : 'clock'} colour="link" />
          <ThemedText>{shown}</ThemedText>
        </Touchable>
      )}
      <FieldError text={error} />
    </View>
  );
}

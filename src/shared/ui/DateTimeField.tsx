import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { useClock } from '@/shared/hooks/useClock';
import { formatDay, nameTime } from '@/shared/utils/dateWords';
import { clockOf, dayOf, localInstant, toZonedTime } from '@/shared/utils/days';

import type { DateTimeFieldProps } from './dateTimeFieldProps';
import { Icon } from './Icon';
import { FieldError, FieldLabel } from './TextField';
import { useScheme } from './theme/useTheme';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

// No clock change falls on this day, so every time of day exists on it.
const PLAIN_DAY = '2026-01-15';
// An iPhone's picker takes its hour style only from a locale.
const IOS_LOCALES = { '12': 'en_US@hours=h12', '24': 'en_GB@hours=h23' };

export function DateTimeField({
  label,
  mode,
  value,
  onChange,
  error,
}: DateTimeFieldProps): ReactElement {
  const scheme = useScheme();
  const { timeZone, hourStyle } = useClock();
  const shown = mode === 'date' ? formatDay(value) : nameTime(value);
  const picker = {
    mode,
    timeZoneName: timeZone,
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
            locale={mode === 'time' ? IOS_LOCALES[hourStyle] : undefined}
            display="compact"
            themeVariant={scheme}
          />
        </View>
      ) : (
        <Touchable
          aria-label={`${label}, ${shown}`}
          onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: hourStyle === '24' })}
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

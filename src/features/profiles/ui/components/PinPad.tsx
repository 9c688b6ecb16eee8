import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { Icon } from '@/shared/ui/Icon';
import { FieldError } from '@/shared/ui/TextField';
import { ThemedText } from '@/shared/ui/ThemedText';
import { Touchable } from '@/shared/ui/Touchable';

import { digitsOf, PIN_LENGTH } from '../../domain/lock';
import { useShortScreen } from '../useShortScreen';

const ROWS = ['123', '456', '789'];

interface Props {
  pin: string;
  onChange: (pin: string) => void;
  onSubmit: () => void;
  error?: string;
  /** One short line, shown while there is no error. */
  note?: string;
  disabled?: boolean;
}

/** The PIN as dots, over large keys. A hardware keyboard types into it too. */
export function PinPad({ pin, onChange, onSubmit, error, note, disabled }: Props): ReactElement {
  const short = useShortScreen();
  const key = `flex-1 items-center justify-center rounded-button ${short ? 'min-h-12' : 'min-h-16'}`;
  const change = (typed: string): void => onChange(digitsOf(typed).slice(0, PIN_LENGTH.max));
  const digitKey = (digit: string): ReactElement => (
    <Touchable
      key={digit}
      disabled={disabled}
      onPress={() => change(pin + digit)}
      className={`${key} bg-tint`}
    >
      <ThemedText size="headline" weight="strong">
        {digit}
      </ThemedText>
    </Touchable>
  );
  return (
    <View className="gap-1">
      <TextInput
        aria-label="PIN"
        aria-invalid={Boolean(error)}
        secureTextEntry
        autoFocus
        autoComplete="off"
        inputMode="none"
        maxFontSizeMultiplier={2}
        readOnly={disabled}
        value={pin}
        onChangeText={change}
        onSubmitEditing={onSubmit}
        blurOnSubmit={false}
        className={`min-w-0 rounded-input border bg-inset text-center font-heavy text-display tracking-[8px] text-ink web:outline-none ${short ? 'min-h-12' : 'min-h-14'} ${error ? 'border-red-ink' : 'border-link'}`}
      />
      {/* The line is kept free, so that the keys do not move under a finger. */}
      <View className="min-h-6 items-center justify-center">
        <FieldError text={error} />
        {note && !error && (
          <ThemedText size="detail" colour="soft" className="text-center">
            {note}
          </ThemedText>
        )}
      </View>
      <View className={`${short ? 'gap-1' : 'gap-2'} ${disabled ? 'opacity-40' : 'opacity-100'}`}>
        {ROWS.map((row) => (
          <View key={row} className="flex-row gap-2">
            {[...row].map(digitKey)}
          </View>
        ))}
        <View className="flex-row gap-2">
          <View className="flex-1" />
          {digitKey('0')}
          <Touchable
            aria-label="Erase last digit"
            disabled={disabled}
            onPress={() => change(pin.slice(0, -1))}
            className={key}
          >
            <Icon name="delete" size={26} colour="ink" />
          </Touchable>
        </View>
      </View>
    </View>
  );
}

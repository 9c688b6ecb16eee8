import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useAnnouncement } from '@/shared/hooks/useAnnouncement';

import { Icon, type IconName } from './Icon';
import { MAX_TEXT_SCALE } from './theme/tokens';
import { usePalette } from './theme/useTheme';
import { ThemedText } from './ThemedText';

export function FieldError({ text }: { text: string | undefined }): ReactElement | null {
  useAnnouncement(text);
  if (!text) return null;
  return (
    <ThemedText role="alert" size="detail" weight="strong" colour="red-ink">
      {text}
    </ThemedText>
  );
}

export function FieldLabel({ text }: { text: string }): ReactElement {
  return (
    <ThemedText size="detail" colour="soft">
      {text}
    </ThemedText>
  );
}

interface Props extends TextInputProps {
  label: string;
  /** Shows the label as the placeholder, for a search box and the like. */
  labelInside?: boolean;
  icon?: IconName;
  /** A unit or a counter at the end of the box. */
  suffix?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  labelInside,
  icon,
  suffix,
  error,
  onFocus,
  onBlur,
  ...input
}: Props): ReactElement {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const border = error ? 'border-red-ink' : focused ? 'border-link' : 'border-line';
  return (
    <View className="gap-1">
      {!labelInside && <FieldLabel text={label} />}
      <View
        className={`gap-x-2 rounded-input border bg-inset px-3 ${border} ${input.multiline && suffix ? 'items-end pb-1' : 'flex-row items-center'}`}
      >
        {icon && <Icon name={icon} />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholder={labelInside ? label : undefined}
          placeholderTextColor={palette.soft}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          className={`min-h-12 min-w-0 font-regular text-body text-ink web:outline-none ${input.multiline && suffix ? 'self-stretch' : 'flex-1'} ${input.multiline ? 'py-3' : 'py-2'}`}
        />
        {suffix ? (
          <ThemedText size="detail" colour="soft">
            {suffix}
          </ThemedText>
        ) : null}
      </View>
      <FieldError text={error} />
    </View>
  );
}

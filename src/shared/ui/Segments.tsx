import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Option } from './Choice';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A switch between a few views, for use on the gradient header. */
export function Segments<Value>({ label, options, value, onChange }: Props<Value>): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-card bg-header-disc"
    >
      {options.map((option) => {
        const picked = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={picked}
            onPress={() => onChange(option.value)}
            className="max-w-full grow justify-center p-1"
          >
            <View
              className={`min-h-10 items-center justify-center rounded-input px-2 ${picked ? 'bg-card' : 'bg-transparent'}`}
            >
              <ThemedText
                size="detail"
                weight={picked ? 'strong' : 'regular'}
                colour={picked ? 'ink' : 'header-ink'}
              >
                {option.label}
              </ThemedText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

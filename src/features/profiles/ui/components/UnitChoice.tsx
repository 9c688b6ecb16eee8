import type { ReactElement } from 'react';
import { View } from 'react-native';

import { optionsOf } from '@/shared/ui/Choice';
import { Icon } from '@/shared/ui/Icon';
import { FieldLabel } from '@/shared/ui/TextField';
import { ThemedText } from '@/shared/ui/ThemedText';
import { Touchable } from '@/shared/ui/Touchable';

interface Props<Unit extends string> {
  label: string;
  units: Record<Unit, string>;
  /** People know what their device shows better than what its unit is called. */
  examples: Record<Unit, string>;
  value: Unit;
  onChange: (unit: Unit) => void;
}

export function UnitChoice<Unit extends string>({
  label,
  units,
  examples,
  value,
  onChange,
}: Props<Unit>): ReactElement {
  return (
    <View className="gap-1">
      <FieldLabel text={label} />
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-3">
        {optionsOf(units).map((unit) => {
          const picked = unit.value === value;
          return (
            <Touchable
              key={unit.value}
              role="radio"
              aria-checked={picked}
              aria-label={unit.label}
              accessibilityHint={examples[unit.value]}
              onPress={() => onChange(unit.value)}
              className={`max-w-full grow gap-1 rounded-card border p-4 basis-[8rem] ${picked ? 'border-link bg-tint' : 'border-line bg-card'}`}
            >
              <View className="flex-row items-center justify-between gap-2">
                <ThemedText size="lead" weight="strong" colour={picked ? 'link' : 'ink'}>
                  {unit.label}
                </ThemedText>
                <Icon
                  name={picked ? 'check-circle' : 'circle'}
                  colour={picked ? 'link' : 'outline'}
                />
              </View>
              <ThemedText size="detail" colour="soft">
                {`(${examples[unit.value]})`}
              </ThemedText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

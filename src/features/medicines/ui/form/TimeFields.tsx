import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Choice } from '@/shared/ui/Choice';
import { TextField } from '@/shared/ui/TextField';

import { hasOwnAmounts, withOwnAmounts } from '../../domain/medicineDraft';
import type { FieldProps } from './fieldProps';
import { TimeRows } from './TimeRows';

export function TimeFields({ draft, faults, onChange }: FieldProps): ReactElement {
  const { times } = draft;
  const own = hasOwnAmounts(draft);
  const amountField = (row: number, change: (amount: string) => void): ReactElement => (
    <View className="shrink grow basis-[7rem]">
      <TextField
        label={`Amount ${row + 1}`}
        placeholder="Optional"
        autoCorrect={false}
        autoCapitalize="none"
        value={times[row]?.amount ?? draft.amount}
        onChangeText={change}
      />
    </View>
  );
  return (
    <TimeRows
      times={times}
      onChange={(changed) => onChange({ times: changed })}
      amountField={own ? amountField : undefined}
      error={faults.times}
    >
      {(own || times.length > 1) && (
        <Choice
          role="checkbox"
          icon={own ? 'check-square' : 'square'}
          label="Different amounts"
          picked={own}
          onPress={() => onChange(withOwnAmounts(draft, !own))}
        />
      )}
    </TimeRows>
  );
}

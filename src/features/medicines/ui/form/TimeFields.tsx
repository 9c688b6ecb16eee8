import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Choice } from '@/shared/ui/Choice';
import { DateTimeField } from '@/shared/ui/DateTimeField';
import { RoundButton } from '@/shared/ui/RoundButton';
import { FieldError, TextField } from '@/shared/ui/TextField';

import type { DoseTime } from '../../domain/medicine';
import { hasOwnAmounts, MAX_TIMES, suggestTime, withOwnAmounts } from '../../domain/medicineDraft';
import type { FieldProps } from './fieldProps';

export function TimeFields({ draft, faults, onChange }: FieldProps): ReactElement {
  const { times } = draft;
  const own = hasOwnAmounts(draft);
  const changeRow = (row: number, changes: Partial<DoseTime>): void =>
    onChange({
      times: times.map((each, index) => (index === row ? { ...each, ...changes } : each)),
    });
  const addTime = (): void =>
    onChange({ times: [...times, { time: suggestTime(times), amount: own ? '' : undefined }] });
  return (
    <View className="gap-2">
      {times.map(({ time, amount }, row) => (
        <View key={row} className="flex-row flex-wrap items-end justify-end gap-x-2">
          <DateTimeField
            label={times.length > 1 ? `Time ${row + 1}` : 'Time'}
            mode="time"
            value={time}
            onChange={(picked) => changeRow(row, { time: picked })}
          />
          {own && (
            <View className="shrink grow basis-[7rem]">
              <TextField
                label={`Amount ${row + 1}`}
                placeholder="Optional"
                autoCorrect={false}
                autoCapitalize="none"
                value={amount ?? draft.amount}
                onChangeText={(typed) => changeRow(row, { amount: typed })}
              />
            </View>
          )}
          {times.length > 1 && (
            <RoundButton
              on="card"
              icon="x"
              label={`Remove time ${row + 1}`}
              onPress={() => onChange({ times: times.filter((_, index) => index !== row) })}
            />
          )}
        </View>
      ))}
      <FieldError text={faults.times} />
      <View className="flex-row flex-wrap gap-2">
        {times.length < MAX_TIMES && (
          <Choice role="button" icon="plus" label="Add a time" picked={false} onPress={addTime} />
        )}
        {(own || times.length > 1) && (
          <Choice
            role="checkbox"
            icon={own ? 'check-square' : 'square'}
            label="Different amounts"
            picked={own}
            onPress={() => onChange(withOwnAmounts(draft, !own))}
          />
        )}
      </View>
    </View>
  );
}

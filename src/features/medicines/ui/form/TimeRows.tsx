import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Choice } from '@/shared/ui/Choice';
import { DateTimeField } from '@/shared/ui/DateTimeField';
import { RoundButton } from '@/shared/ui/RoundButton';
import { FieldError } from '@/shared/ui/TextField';

import type { DoseTime } from '../../domain/medicine';
import { MAX_TIMES, suggestTime } from '../../domain/medicineDraft';

interface Props {
  times: readonly DoseTime[];
  onChange: (times: DoseTime[]) => void;
  /** Gives each time a field for its own amount. */
  amountField?: (row: number, change: (amount: string) => void) => ReactNode;
  error?: string;
  /** Stands beside Add a time. */
  children?: ReactNode;
}

/** The times of a day, which can be changed, added and removed down to the last one. */
export function TimeRows({ times, onChange, amountField, error, children }: Props): ReactElement {
  const changeRow = (row: number, changes: Partial<DoseTime>): void =>
    onChange(times.map((each, index) => (index === row ? { ...each, ...changes } : each)));
  const addTime = (): void =>
    onChange([...times, { time: suggestTime(times), amount: amountField && '' }]);
  return (
    <View className="gap-2">
      {times.map(({ time }, row) => (
        <View key={row} className="flex-row flex-wrap items-end justify-end gap-x-2">
          <DateTimeField
            label={times.length > 1 ? `Time ${row + 1}` : 'Time'}
            mode="time"
            value={time}
            onChange={(picked) => changeRow(row, { time: picked })}
          />
          {amountField?.(row, (amount) => changeRow(row, { amount }))}
          {times.length > 1 && (
            <RoundButton
              on="card"
              icon="x"
              label={`Remove time ${row + 1}`}
              onPress={() => onChange(times.filter((_, index) => index !== row))}
            />
          )}
        </View>
      ))}
      <FieldError text={error} />
      <View className="flex-row flex-wrap gap-2">
        {times.length < MAX_TIMES && (
          <Choice role="button" icon="plus" label="Add a time" picked={false} onPress={addTime} />
        )}
        {children}
      </View>
    </View>
  );
}

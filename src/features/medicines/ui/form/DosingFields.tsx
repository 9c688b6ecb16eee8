import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Choice, ChoiceGroup } from '@/shared/ui/Choice';
import { FieldLabel, TextField } from '@/shared/ui/TextField';

import { FOOD_RULES } from '../../domain/medicine';
import { hasOwnAmounts } from '../../domain/medicineDraft';
import { FOOD_LABELS } from '../../domain/wording';
import type { FieldProps } from './fieldProps';

export function DosingFields({ draft, faults, onChange }: FieldProps): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      <View className="shrink grow basis-[8rem]">
        <TextField
          label="Strength"
          placeholder="Like 500 mg"
          autoCorrect={false}
          autoCapitalize="none"
          value={draft.strength}
          error={faults.strength}
          onChangeText={(strength) => onChange({ strength })}
        />
      </View>
      {!hasOwnAmounts(draft) && (
        <View className="shrink grow basis-[8rem]">
          <TextField
            label="Each time"
            placeholder="Like 1 tablet"
            autoCorrect={false}
            autoCapitalize="none"
            value={draft.amount}
            error={faults.amount}
            onChangeText={(amount) => onChange({ amount })}
          />
        </View>
      )}
    </View>
  );
}

const REASONS = [
  { value: undefined, label: 'It changes from now on' },
  { value: true, label: 'I am correcting a typing mistake' },
] as const;

export function ReasonField({ draft, onChange }: FieldProps): ReactElement {
  return (
    <View className="gap-2 rounded-card bg-inset p-3">
      <FieldLabel text="Why is the strength or amount different?" />
      <ChoiceGroup
        label="Why is the strength or amount different?"
        options={REASONS}
        value={draft.correctsTyping}
        onChange={(correctsTyping) => onChange({ correctsTyping })}
      />
      <FieldLabel
        text={
          draft.correctsTyping ? 'Past doses are corrected too.' : 'Past doses stay as they were.'
        }
      />
    </View>
  );
}

/** None need be picked, and a second tap takes the choice back. */
export function FoodField({ draft: { food }, onChange }: FieldProps): ReactElement {
  return (
    <View role="group" aria-label="Food" className="flex-row flex-wrap gap-2">
      {FOOD_RULES.map((rule) => (
        <Choice
          key={rule}
          role="checkbox"
          label={FOOD_LABELS[rule]}
          picked={food === rule}
          onPress={() => onChange({ food: food === rule ? undefined : rule })}
        />
      ))}
    </View>
  );
}

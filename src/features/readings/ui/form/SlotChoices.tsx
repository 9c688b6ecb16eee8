import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Choice, ChoiceGroup, optionsOf } from '@/shared/ui/Choice';
import { countOf } from '@/shared/utils/numbers';

import { CONTEXTS, MEALS, slotFor, type SugarSlot } from '../../domain/reading';
import type { FieldProps } from './useReadingForm';

/** Sugar's context, and the optional meal and hours. A second tap clears an optional choice. */
export function SlotChoices({ draft, change }: FieldProps): ReactElement {
  // Any tap makes the whole slot the person's own, so a change of time no longer moves it.
  const choose = (part: SugarSlot): void => change(slotFor(draft.type, { ...draft, ...part }));
  const allowed = slotFor(draft.type, { context: draft.context, meal: 'lunch', hoursAfter: 1 });
  return (
    <>
      {draft.type === 'glucose' && (
        <ChoiceGroup
          label="When it was measured"
          options={optionsOf(CONTEXTS)}
          value={draft.context}
          onChange={(context) => choose({ context })}
        />
      )}
      {allowed.meal && (
        <View
          role="group"
          aria-label="Which meal, if you like"
          className="flex-row flex-wrap gap-2 border-t border-line pt-3"
        >
          {optionsOf(MEALS).map(({ value, label }) => (
            <Choice
              key={value}
              label={label}
              picked={draft.meal === value}
              onPress={() => choose({ meal: draft.meal === value ? undefined : value })}
            />
          ))}
          {allowed.hoursAfter &&
            ([1, 2] as const).map((hours) => (
              <Choice
                key={hours}
                label={`${countOf(hours, 'hour')} after`}
                picked={draft.hoursAfter === hours}
                onPress={() =>
                  choose({ hoursAfter: draft.hoursAfter === hours ? undefined : hours })
                }
              />
            ))}
        </View>
      )}
    </>
  );
}

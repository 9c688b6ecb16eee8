import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Choice, ChoiceGroup, optionsOf } from '@/shared/ui/Choice';
import { countOf } from '@/shared/utils/numbers';

import {
  CONTEXTS,
  MEALS,
  timingFor,
  type SugarContext,
  type SugarTiming,
} from '../../domain/reading';
import type { FieldProps } from './useReadingForm';

/** Sugar's context, and the optional meal and hours. A second tap clears an optional choice. */
export function TimingChoices({
  draft,
  change,
  stored,
}: FieldProps & { stored?: SugarTiming }): ReactElement {
  const [own, setOwn] = useState<SugarTiming>(stored ?? {});
  const choose = (part: SugarTiming): void => change(timingFor(draft.type, { ...draft, ...part }));
  function toggle(part: Pick<SugarTiming, 'meal' | 'hoursAfter'>): void {
    const key = 'meal' in part ? 'meal' : 'hoursAfter';
    // A tap on what the form suggested confirms it; only the person's own choice is cleared.
    const clears = draft[key] === part[key] && own[key] === part[key];
    const chosen = clears ? { [key]: undefined } : part;
    setOwn({ ...own, ...chosen });
    choose(chosen);
  }
  // A meal that was suggested for one context says nothing about another.
  const chooseContext = (context: SugarContext): void =>
    choose(
      context === draft.context ? {} : { context, meal: own.meal, hoursAfter: own.hoursAfter },
    );
  const allowed = timingFor(draft.type, { context: draft.context, meal: 'lunch', hoursAfter: 1 });
  return (
    <>
      {draft.type === 'glucose' && (
        <ChoiceGroup
          label="When it was measured"
          options={optionsOf(CONTEXTS)}
          value={draft.context}
          onChange={chooseContext}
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
              onPress={() => toggle({ meal: value })}
            />
          ))}
          {allowed.hoursAfter &&
            ([1, 2] as const).map((hours) => (
              <Choice
                key={hours}
                label={`${countOf(hours, 'hour')} after`}
                picked={draft.hoursAfter === hours}
                onPress={() => toggle({ hoursAfter: hours })}
              />
            ))}
        </View>
      )}
    </>
  );
}

import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Choice } from '@/shared/ui/Choice';
import { FieldLabel } from '@/shared/ui/TextField';

import type { DraftFaults } from '../../domain/checkDraft';
import { blankPart, type DraftPart, type ReadingDraft } from '../../domain/draft';
import { freshPart, type Opening } from '../../domain/opening';
import type { ReadingType } from '../../domain/reading';
import { CompanionTile } from './CompanionTile';
import { MealFoods } from './MealFoods';
import { NumberFaults } from './NumberBox';
import type { PartProps } from './partProps';

interface Addition {
  label: string;
  type: ReadingType;
  asFoods?: boolean;
}

const ADDITIONS: Addition[] = [
  { label: 'Carbs', type: 'meal' },
  { label: 'Foods', type: 'meal', asFoods: true },
  { label: 'Insulin', type: 'insulin' },
  { label: 'Blood pressure', type: 'bp' },
  { label: 'Weight', type: 'weight' },
];

// A long-acting and a quick one can be taken together, and rarely a third.
const MOST_INSULINS = 3;

interface Props extends PartProps {
  opening: Opening;
  otherFaults: DraftFaults[];
}

/** "With this reading": what else is logged at the same moment as the sugar. */
export function Companions({ opening, otherFaults, ...main }: Props): ReactElement {
  const { draft, change } = main;
  const [adding, setAdding] = useState(false);
  const [added, setAdded] = useState<{ place: number; asFoods?: boolean }>();

  const parts = draft.others.map((_, place): PartProps => {
    const own = (whole: ReadingDraft): ReadingDraft => ({
      ...whole,
      offScale: undefined,
      ...whole.others[place],
    });
    return {
      ...main,
      place,
      draft: own(draft),
      faults: otherFaults[place] ?? {},
      autoFocus: added?.place === place && !added.asFoods,
      change: (changes) =>
        change((whole) => {
          const changed = typeof changes === 'function' ? changes(own(whole)) : changes;
          return {
            others: whole.others.map((other, at): DraftPart =>
              at === place ? { ...other, ...changed } : other,
            ),
          };
        }),
    };
  });
  const meal = parts.find((part) => part.draft.type === 'meal');
  const showsFoods = meal && (meal.draft.foodIds.length > 0 || (added?.asFoods ?? false));
  const count = (type: ReadingType): number =>
    draft.others.filter((part) => part.type === type).length;
  const offered = ADDITIONS.filter(({ type, asFoods }) =>
    asFoods ? !showsFoods : count(type) < (type === 'insulin' ? MOST_INSULINS : 1),
  );

  function add({ type, asFoods }: Addition): void {
    setAdding(false);
    setAdded({ place: draft.others.length, asFoods });
    if (asFoods && meal) return;
    // A second insulin is of another kind than the usual one.
    const part = count(type) > 0 ? blankPart(type) : freshPart(type, opening);
    change(({ others }) => ({ others: [...others, part] }));
  }

  const addButton = !adding && offered.length > 0 && (
    <Choice
      role="button"
      icon="plus"
      label="Add"
      spokenLabel="Add to this reading"
      picked={false}
      onPress={() => setAdding(true)}
    />
  );
  return (
    <View role="group" aria-label="With this reading" className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <FieldLabel text="With this reading" />
        {parts.length === 0 && addButton}
      </View>
      {parts.length > 0 && (
        <View className="flex-row flex-wrap items-center justify-end gap-2">
          {parts.map((part) => (
            <CompanionTile key={part.place} {...part} />
          ))}
          {addButton}
        </View>
      )}
      {parts.map((part) => (
        <NumberFaults key={part.place} {...part} named />
      ))}
      {adding && (
        <View className="flex-row flex-wrap gap-2">
          {offered.map((addition) => (
            <Choice
              key={addition.label}
              role="button"
              icon="plus"
              label={addition.label}
              spokenLabel={`Add ${addition.label.toLowerCase()}`}
              picked={false}
              onPress={() => add(addition)}
            />
          ))}
        </View>
      )}
      {showsFoods && <MealFoods {...meal} searchesAtOnce={added?.asFoods} />}
    </View>
  );
}

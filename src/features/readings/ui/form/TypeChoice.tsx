import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Choice } from '@/shared/ui/Choice';
import { confirm } from '@/shared/ui/confirm';

import { COMPANION_TYPES, hasValue, isFilled, type ReadingDraft } from '../../domain/draft';
import { KINDS, TYPE_OPTIONS } from '../../domain/kinds';
import type { ReadingType } from '../../domain/reading';

const ALWAYS_SHOWN: readonly ReadingType[] = ['glucose', 'bp'];

function mayDiscard(draft: ReadingDraft, wanted: ReadingType): Promise<boolean> {
  const typed = [draft, ...draft.others].find(isFilled) ?? draft;
  const fitsIn = draft.type === 'glucose' && COMPANION_TYPES.includes(wanted);
  return confirm({
    title: `${KINDS[typed.type].label} is not saved yet`,
    message: fitsIn
      ? 'To log both, keep editing and add it under “With this reading”.'
      : 'To log both, keep editing and save this reading first.',
    action: 'Discard',
    cancel: 'Keep editing',
    destructive: true,
  });
}

interface Props {
  draft: ReadingDraft;
  onChange: (type: ReadingType) => void;
}

/** A value that was typed for one type is given up for another only by choice. */
export function TypeChoice({ draft, onChange }: Props): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  const shown = TYPE_OPTIONS.filter(
    ({ value }) => showsAll || value === draft.type || ALWAYS_SHOWN.includes(value),
  );
  async function choose(type: ReadingType): Promise<void> {
    setShowsAll(false);
    if (type !== draft.type && (!hasValue(draft) || (await mayDiscard(draft, type))))
      onChange(type);
  }
  return (
    <View role="radiogroup" aria-label="Type of reading" className="flex-row flex-wrap gap-2">
      {shown.map(({ value, label }) => (
        <Choice
          key={value}
          label={label}
          picked={value === draft.type}
          onPress={() => choose(value)}
        />
      ))}
      {!showsAll && (
        <Choice role="button" label="More" picked={false} onPress={() => setShowsAll(true)} />
      )}
    </View>
  );
}

import { useState, type ReactElement } from 'react';

import { MEALS, type Meal, type SugarTiming } from '@/features/readings/domain/reading';
import { describeTiming } from '@/features/readings/domain/wording';
import type { Option } from '@/shared/ui/Choice';
import { LinkRow } from '@/shared/ui/InsetRow';
import { Panel } from '@/shared/ui/Panel';
import { ThemedText } from '@/shared/ui/ThemedText';

import { cite } from '../../domain/outcome';
import type { WordMatch, WordMatches } from '../../domain/remarks';
import { PickSheet } from './PickSheet';
import { ShortList } from './ShortList';

const TIMINGS: SugarTiming[] = [
  { context: 'fasting' },
  ...[undefined, ...(Object.keys(MEALS) as Meal[])].flatMap((meal): SugarTiming[] => [
    { context: 'beforeMeal', meal },
    { context: 'afterMeal', meal },
  ]),
  { context: 'bedtime' },
  { context: 'random' },
];
const OPTIONS: Option<WordMatch | undefined>[] = [
  ...TIMINGS.map((timing) => ({ value: timing, label: describeTiming(timing) ?? '' })),
  { value: undefined, label: 'Keep as a tag' },
  { value: {}, label: 'Leave the word out' },
  { value: 'notSugar', label: 'Not a sugar reading' },
];

interface Props {
  /** The words that nobody has matched, by key. */
  strange: ReadonlyMap<string, string> | undefined;
  matches: WordMatches | undefined;
  onChange: (matches: WordMatches) => void;
}

export function WordsPanel({ strange, matches, onChange }: Props): ReactElement | null {
  // A matched word is no longer strange, but keeps its place so that it can be changed again.
  const [met, setMet] = useState<ReadonlyMap<string, string>>(new Map());
  const [editing, setEditing] = useState<string>();
  const words = new Map(
    [...met, ...(strange ?? [])].filter(([key]) => strange?.has(key) || matches?.has(key)),
  );
  if (words.size === 0) return null;

  function match(key: string, meaning: WordMatch | undefined): void {
    const next = new Map(matches);
    if (meaning) next.set(key, meaning);
    else next.delete(key);
    setMet(words);
    onChange(next);
  }

  return (
    <Panel title="Words to match">
      <ThemedText size="detail" colour="soft">
        The app cannot tell whether these mean before or after a meal. Tap one to say, or it is kept
        as a tag.
      </ThemedText>
      <ShortList items={[...words]} noun="word">
        {([key, word]) => (
          <LinkRow
            key={key}
            title={word}
            subtitle={OPTIONS.find(({ value }) => value === matches?.get(key))?.label}
            onPress={() => setEditing(key)}
          />
        )}
      </ShortList>
      {editing !== undefined && (
        <PickSheet
          title={`What does ${cite(words.get(editing) ?? '')} mean?`}
          hint="The context decides which target a reading is compared with."
          options={OPTIONS}
          value={matches?.get(editing)}
          onPick={(meaning) => match(editing, meaning)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Panel>
  );
}

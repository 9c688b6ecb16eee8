import { useState, type ReactElement } from 'react';

import { useOpenProfile, useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import type { ReadingFilter } from '@/features/readings/domain/filter';
import type { Scale } from '@/features/readings/domain/scale';
import { mainScale } from '@/features/readings/domain/wording';
import { NoteAndTags } from '@/features/readings/ui/components/NotedReading';
import { ActionButton } from '@/shared/ui/ActionButton';
import { BottomSheet } from '@/shared/ui/BottomSheet';
import { InsetRow, LinkRow } from '@/shared/ui/InsetRow';
import { Loaded } from '@/shared/ui/Loaded';
import { Panel } from '@/shared/ui/Panel';
import { nameMoment, weekdayAndDate } from '@/shared/utils/dateWords';
import { countOf } from '@/shared/utils/numbers';
import { capitalise } from '@/shared/utils/text';

import { describeEnds, describeRise, nameMeal, type MealRise } from '../../domain/mealRise';
import { mealPairs } from '../../infrastructure/pairQueries';

const PAGE = 30;

function Pairs({
  filter,
  rise,
  scale,
}: {
  filter: ReadingFilter;
  rise: MealRise;
  scale: Scale;
}): ReactElement {
  const [limit, setLimit] = useState(PAGE);
  const query = useProfileQuery(['mealPairs', filter, rise.meal, limit], (db, profile) =>
    mealPairs(db, profile, filter, rise.meal, limit),
  );
  return (
    <>
      <Loaded query={query}>
        {(pairs) =>
          pairs.map(({ reading, ...pair }) => (
            <InsetRow
              key={reading.id}
              title={capitalise(describeRise(pair, scale))}
              subtitle={`${describeEnds(pair, scale)} · ${nameMoment(reading.takenAt, weekdayAndDate)}`}
            >
              <NoteAndTags reading={reading} />
            </InsetRow>
          ))
        }
      </Loaded>
      {limit < rise.pairs && (
        <ActionButton
          look="link"
          compact
          label="Show earlier meals"
          onPress={() => setLimit(limit + PAGE)}
        />
      )}
    </>
  );
}

export function MealRisesPanel({
  filter,
  rises,
}: {
  filter: ReadingFilter;
  rises: readonly MealRise[];
}): ReactElement | null {
  const scale = mainScale('glucose', useOpenProfile());
  const [open, setOpen] = useState<MealRise>();
  if (rises.length === 0) return null;
  return (
    <Panel title="Before and after meals">
      {rises.map((rise) => (
        <LinkRow
          key={nameMeal(rise.meal)}
          title={`${nameMeal(rise.meal)}: ${describeRise(rise, scale)}`}
          subtitle={`${describeEnds(rise, scale)}, ${rise.pairs > 1 ? 'on average over' : 'at'} ${countOf(rise.pairs, 'meal')}`}
          onPress={() => setOpen(rise)}
        />
      ))}
      {open && (
        <BottomSheet
          title={`${nameMeal(open.meal)}: before and after`}
          onClose={() => setOpen(undefined)}
        >
          <Pairs filter={filter} rise={open} scale={scale} />
        </BottomSheet>
      )}
    </Panel>
  );
}

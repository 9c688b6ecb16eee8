import type { ReactElement } from 'react';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { MEALS } from '@/features/readings/domain/reading';
import { mainScale } from '@/features/readings/domain/wording';
import { InsetRow } from '@/shared/ui/InsetRow';
import { Panel } from '@/shared/ui/Panel';
import { countOf } from '@/shared/utils/numbers';

import { describeRise, type MealRise } from '../../domain/mealRise';

export function MealRisesPanel({ rises }: { rises: readonly MealRise[] }): ReactElement | null {
  const scale = mainScale('glucose', useOpenProfile());
  if (rises.length === 0) return null;
  return (
    <Panel title="Before and after meals">
      {rises.map((rise) => (
        <InsetRow
          key={rise.meal ?? 'unnamed'}
          title={`${rise.meal ? MEALS[rise.meal] : 'Meal not named'} · ${countOf(rise.pairs, 'pair')}`}
          subtitle={describeRise(rise, scale)}
        />
      ))}
    </Panel>
  );
}

import { memo, type ReactElement } from 'react';

import { FilterBar } from '@/features/readings/ui/filter/FilterPill';
import {
  CategoriesChoice,
  ContextsChoice,
  TypesChoice,
} from '@/features/readings/ui/filter/ManyChoice';
import { PeriodPill } from '@/features/readings/ui/filter/PeriodChoice';
import { TagFilterChoice } from '@/features/readings/ui/filter/TagFilterChoice';
import { Choice } from '@/shared/ui/Choice';

import type { Chosen, HistoryFilter } from '../useHistoryFilter';

export const HistoryFilters = memo(function HistoryFilters({
  chosen,
  choose,
}: Omit<HistoryFilter, 'filter'>): ReactElement {
  const change = (part: Chosen): void => choose((current) => ({ ...current, ...part }));
  return (
    <FilterBar>
      <TypesChoice value={chosen.types} onChange={(types) => change({ types })} />
      <TagFilterChoice value={chosen.tags} onChange={(tags) => change({ tags })} />
      <PeriodPill value={chosen.period} onChange={(period) => change({ period })} />
      <ContextsChoice value={chosen.contexts} onChange={(contexts) => change({ contexts })} />
      <CategoriesChoice
        value={chosen.categories}
        onChange={(categories) => change({ categories })}
      />
      <Choice
        role="checkbox"
        label="Has a note"
        icon={chosen.hasNote ? 'check' : undefined}
        picked={Boolean(chosen.hasNote)}
        onPress={() => change({ hasNote: chosen.hasNote ? undefined : true })}
      />
    </FilterBar>
  );
});

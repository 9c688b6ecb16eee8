import type { ReactElement } from 'react';

import type { ReadingFilter } from '@/features/readings/domain/filter';
import { DateRangeChoice } from '@/features/readings/ui/filter/DateRangeChoice';
import { FilterBar } from '@/features/readings/ui/filter/FilterPill';
import {
  CategoriesChoice,
  ContextsChoice,
  TypesChoice,
} from '@/features/readings/ui/filter/ManyChoice';
import { TagFilterChoice } from '@/features/readings/ui/filter/TagFilterChoice';
import { Choice } from '@/shared/ui/Choice';

import type { SetFilter } from '../useHistoryFilter';

export function HistoryFilters({
  filter,
  setFilter,
}: {
  filter: ReadingFilter;
  setFilter: SetFilter;
}): ReactElement {
  const change = (part: ReadingFilter): void => setFilter((current) => ({ ...current, ...part }));
  return (
    <FilterBar>
      <TypesChoice value={filter.types} onChange={(types) => change({ types })} />
      <TagFilterChoice value={filter.tags} onChange={(tags) => change({ tags })} />
      <DateRangeChoice value={filter} onChange={change} />
      <ContextsChoice value={filter.contexts} onChange={(contexts) => change({ contexts })} />
      <CategoriesChoice
        value={filter.categories}
        onChange={(categories) => change({ categories })}
      />
      <Choice
        role="checkbox"
        label="Has a note"
        icon={filter.hasNote ? 'check' : undefined}
        picked={Boolean(filter.hasNote)}
        onPress={() => change({ hasNote: filter.hasNote ? undefined : true })}
      />
    </FilterBar>
  );
}

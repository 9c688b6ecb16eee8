import { useState, type ReactElement } from 'react';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import type { ReadingFilter } from '@/features/readings/domain/filter';
import { idsOfReadings } from '@/features/readings/infrastructure/readingQueries';
import { FilterBar } from '@/features/readings/ui/filter/FilterPill';
import { AddTagSheet, RemoveTagSheet } from '@/features/tags/ui/components/BulkTagSheets';
import { useAction } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { ActionButton } from '@/shared/ui/ActionButton';
import { Problem } from '@/shared/ui/Notice';
import { HeaderGround, TitleBar } from '@/shared/ui/PageHeader';
import { countOf } from '@/shared/utils/numbers';

import type { Selection } from '../useSelection';

const ACTIONS = [
  { label: 'Add tag', Sheet: AddTagSheet },
  { label: 'Remove tag', Sheet: RemoveTagSheet },
];

export function SelectionHeader({
  selection,
  filter,
}: {
  selection: Selection;
  filter: ReadingFilter;
}): ReactElement {
  const db = useDb();
  const profile = useOpenProfile();
  const [open, setOpen] = useState<(typeof ACTIONS)[number] & { ids: string[] }>();
  const selectAll = useAction(async () =>
    selection.select(await idsOfReadings(db, profile, filter)),
  );
  const size = selection.ids?.size ?? 0;

  return (
    <HeaderGround>
      <TitleBar
        title={countOf(size, 'selected', 'selected')}
        back={{ icon: 'x', label: 'Stop selecting' }}
        onBack={selection.stop}
      />
      <FilterBar label="Actions">
        <ActionButton
          compact
          look="quiet"
          label="Select all"
          busy={selectAll.busy}
          onPress={selectAll.run}
        />
        {ACTIONS.map((action) => (
          <ActionButton
            key={action.label}
            compact
            look="quiet"
            label={action.label}
            disabled={size === 0}
            onPress={() => setOpen({ ...action, ids: [...(selection.ids ?? [])] })}
          />
        ))}
      </FilterBar>
      <Problem text={selectAll.problem} />
      {open && (
        <open.Sheet ids={open.ids} onClose={() => setOpen(undefined)} onDone={selection.stop} />
      )}
    </HeaderGround>
  );
}

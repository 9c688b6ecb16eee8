import type { ReactElement } from 'react';

import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { useAction } from '@/shared/hooks/useAction';
import { useCurrentDay } from '@/shared/hooks/useClock';
import { useDb } from '@/shared/hooks/useDb';
import { ActionButton } from '@/shared/ui/ActionButton';
import { InsetRow } from '@/shared/ui/InsetRow';
import { Problem } from '@/shared/ui/Notice';
import { nameTimeFrom } from '@/shared/utils/dateWords';

import { loadLastTaken } from '../../application/loadMedicine';
import type { CurrentMedicine } from '../../domain/medicine';
import { takeOneNow } from '../answerWithUndo';

export function WhenNeededRow({
  medicine,
  title,
}: {
  medicine: CurrentMedicine;
  title: string;
}): ReactElement {
  const db = useDb();
  const today = useCurrentDay();
  const { data: last } = useProfileQuery(['lastTaken', medicine.id], (from) =>
    loadLastTaken(from, medicine),
  );
  const take = useAction(() => takeOneNow(db, medicine));
  return (
    <InsetRow
      title={title}
      subtitle={
        last
          ? `Last taken at ${nameTimeFrom(today, last)}`
          : last === null
            ? 'None recorded yet'
            : ' '
      }
      trailing={
        <ActionButton
          compact
          look="quiet"
          label="Took one now"
          spokenLabel={`Took one now: ${medicine.name}`}
          onPress={take.run}
        />
      }
    >
      {take.problem && <Problem text={take.problem} />}
    </InsetRow>
  );
}

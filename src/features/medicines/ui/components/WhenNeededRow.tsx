import type { ReactElement } from 'react';
import { View } from 'react-native';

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

interface Props {
  medicine: CurrentMedicine;
  /** Without one, the row is about the medicine whose page it is on. */
  title?: string;
}

export function WhenNeededRow({ medicine, title }: Props): ReactElement {
  const db = useDb();
  const today = useCurrentDay();
  const { data: last } = useProfileQuery(['lastTaken', medicine.id], (from) =>
    loadLastTaken(from, medicine),
  );
  const take = useAction(() => takeOneNow(db, medicine));
  const known = last ? `Last taken at ${nameTimeFrom(today, last)}` : 'No dose recorded yet';
  // A blank line keeps the button in its place while the time loads.
  const story = last === undefined ? ' ' : known;
  return (
    <InsetRow title={title ?? story} subtitle={title && story}>
      <View className="gap-2 py-1">
        <ActionButton
          compact
          look="quiet"
          label="Took one now"
          spokenLabel={`Took one now: ${medicine.name}`}
          onPress={take.run}
        />
        <Problem text={take.problem} />
      </View>
    </InsetRow>
  );
}

import { useState, type ReactElement } from 'react';

import { useDb } from '@/shared/hooks/useDb';
import { ActionButton } from '@/shared/ui/ActionButton';
import { clockOf, localDay, localInstant, toZonedTime, type Day } from '@/shared/utils/days';

import { recordExtraDose } from '../../application/recordDose';
import type { DoseDetails } from '../../domain/doseDetails';
import type { CurrentMedicine } from '../../domain/medicine';
import { offerUndo } from '../answerWithUndo';
import { DoseDetailsSheet } from './DoseDetailsSheet';

/** Records a dose that the schedule did not ask for, at first on the given day. */
export function ExtraDoseButton({
  medicine,
  day,
}: {
  medicine: CurrentMedicine;
  day: Day;
}): ReactElement {
  const db = useDb();
  const [start, setStart] = useState<DoseDetails>();
  const label = medicine.whenNeeded ? 'Record an earlier dose' : 'Record an extra dose';
  function open(): void {
    const now = toZonedTime(Date.now());
    const takenAt = day >= localDay() ? now : toZonedTime(localInstant(day, clockOf(now)));
    setStart({ takenAt, amount: medicine.amount, note: '' });
  }
  const save = async (details: DoseDetails): Promise<void> =>
    offerUndo(db, `${medicine.name} recorded`, [await recordExtraDose(db, medicine, details)]);
  return (
    <>
      <ActionButton compact look="quiet" icon="plus" label={label} onPress={open} />
      {start && (
        <DoseDetailsSheet
          title={label}
          start={start}
          onSave={save}
          onClose={() => setStart(undefined)}
        />
      )}
    </>
  );
}

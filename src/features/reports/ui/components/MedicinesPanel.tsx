import type { ReactElement } from 'react';

import { adherenceBetween } from '@/features/medicines/application/adherenceBetween';
import { describeExtraDoses, describePeriod, nameDose } from '@/features/medicines/domain/wording';
import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { stepRange, type DayRange } from '@/features/readings/domain/period';
import { useMinute } from '@/shared/hooks/useClock';
import { InsetRow } from '@/shared/ui/InsetRow';
import { Loaded } from '@/shared/ui/Loaded';
import { Panel } from '@/shared/ui/Panel';

import { dosesSentence, medicinesSentences } from '../../domain/report';
import { Sentences } from './Sentences';

/** Loads apart from the readings, because a dose becomes missed as time passes. */
export function MedicinesPanel({ range }: { range: DayRange }): ReactElement {
  const now = useMinute();
  const query = useProfileQuery(['reportDoses', range, now], async (db, { id }) => ({
    range,
    ...(await adherenceBetween(db, id, range, now)),
    before: (await adherenceBetween(db, id, stepRange(range, -1), now)).overall,
  }));
  return (
    <Loaded query={query}>
      {({ overall, byMedicine, before, range: loaded }) =>
        byMedicine.length > 0 && (
          <Panel title="Medicines">
            <Sentences sentences={medicinesSentences(overall, before, loaded)} />
            {byMedicine.map((dosing, index) => (
              <InsetRow
                key={index}
                title={nameDose(dosing)}
                subtitle={[
                  describePeriod(dosing),
                  byMedicine.length > 1 &&
                    (dosing.adherence.total > 0 || dosing.extraDoses === 0) &&
                    dosesSentence(dosing.adherence),
                  describeExtraDoses(dosing),
                ]
                  .filter(Boolean)
                  .join('\n')}
              />
            ))}
          </Panel>
        )
      }
    </Loaded>
  );
}

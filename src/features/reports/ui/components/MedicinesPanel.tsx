import type { ReactElement } from 'react';

import { adherenceBetween } from '@/features/medicines/application/adherenceBetween';
import { describeExtraDoses, describePeriod, nameDose } from '@/features/medicines/domain/wording';
import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { stepRange, type DayRange } from '@/features/readings/domain/period';
import { useMinute } from '@/shared/hooks/useClock';
import { InsetRow } from '@/shared/ui/InsetRow';
import { Loaded } from '@/shared/ui/Loaded';
import { Panel } from '@/shared/ui/Panel';

import { dosesSentence, medicinesSentences, type ReportPeriod } from '../../domain/report';
import { Sentences } from './Sentences';

interface Props {
  period: ReportPeriod;
  range: DayRange;
}

/** Loads apart from the readings, because a dose becomes missed as time passes. */
export function MedicinesPanel({ period, range }: Props): ReactElement {
  const now = useMinute();
  const query = useProfileQuery(['reportDoses', period, range, now], async (db, { id }) => ({
    period,
    ...(await adherenceBetween(db, id, range, now)),
    before: (await adherenceBetween(db, id, stepRange(range, -1), now)).overall,
  }));
  return (
    <Loaded query={query}>
      {({ overall, byMedicine, before, period: loaded }) =>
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

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LinkRow } from '@/shared/ui/InsetRow';
import { Panel } from '@/shared/ui/Panel';
import { formatDay } from '@/shared/utils/dateWords';
import { localDay } from '@/shared/utils/days';

import type { MedicinesAndDoses } from '../../application/loadDoses';
import { ADHERENCE_SPANS, recentAdherence } from '../../domain/adherence';
import type { Dose } from '../../domain/dose';
import { stateOf, type CurrentMedicine } from '../../domain/medicine';
import { describeDoses, describeSchedule, fullName } from '../../domain/wording';
import { STATE_LOOKS } from '../statusLooks';

function describe(medicine: CurrentMedicine, doses: readonly Dose[], now: number): string {
  const today = localDay(now);
  const state = stateOf(medicine, today);
  if (state !== 'current') return STATE_LOOKS[state].label;
  const own = doses.filter(({ medicineId }) => medicineId === medicine.id);
  const [days] = ADHERENCE_SPANS;
  const { percent } = recentAdherence(own, days, now);
  return [
    describeSchedule(medicine),
    describeDoses(medicine),
    medicine.startDate > today && `Starts ${formatDay(medicine.startDate)}`,
    percent !== undefined && `${percent}% taken in ${days} days`,
  ]
    .filter(Boolean)
    .join('\n');
}

/** The medicines being taken, then those that are paused or stopped. */
export function MedicineList({
  medicines,
  doses,
  now,
}: MedicinesAndDoses & { now: number }): ReactElement {
  const navigation = useNavigation();
  const today = localDay(now);
  return (
    <Panel title="Your medicines">
      {Object.entries(STATE_LOOKS).flatMap(([state, { icon, tone }]) =>
        medicines
          .filter((medicine) => stateOf(medicine, today) === state)
          .map((medicine) => (
            <LinkRow
              key={medicine.id}
              icon={icon}
              tone={tone}
              title={fullName(medicine)}
              subtitle={describe(medicine, doses, now)}
              onPress={() => navigation.navigate('Medicine', { id: medicine.id })}
            />
          )),
      )}
    </Panel>
  );
}

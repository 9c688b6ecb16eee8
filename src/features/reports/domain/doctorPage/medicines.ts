import { stateOf } from '@/features/medicines/domain/medicine';
import {
  describeAmounts,
  describeDose,
  describeExtraDoses,
  describePeriod,
  describeSchedule,
  joinDetails,
} from '@/features/medicines/domain/wording';
import { formatDay } from '@/shared/utils/dateWords';
import { countOf } from '@/shared/utils/numbers';

import type { DoctorPage, ListedMedicine } from './contents';
import { aside, markup, row, section, table, typed, type Content, type Markup } from './markup';

const COLUMNS = ['Medicine', 'Now', 'Taken', 'Skipped', 'Missed', 'Adherence'];
const MOST_CHANGES = 12;

/** A line for each strength and amount. The last says how the medicine is taken now. */
function doseRows({ medicine, periods }: ListedMedicine, { today }: DoctorPage): Markup[] {
  const last = periods.at(-1);
  const amounts = describeAmounts(medicine);
  const hasChanged = last && (last.strength !== medicine.strength || last.amounts !== amounts);
  const now = {
    current: joinDetails(
      hasChanged && joinDetails(medicine.strength, amounts),
      describeSchedule(medicine),
      describeDose({ amount: '', food: medicine.food }),
    ),
    paused: 'Paused',
    stopped: 'Stopped',
  }[stateOf(medicine, today)];
  return (last ? periods : [undefined]).map((period) => {
    const { taken = 0, skipped = 0, missed = 0, percent } = period?.adherence ?? {};
    const details = period
      ? joinDetails(describePeriod(period), describeExtraDoses(period))
      : amounts;
    const noShare = medicine.whenNeeded ? 'Not counted' : 'No doses yet';
    return row([
      markup`<b>${typed(medicine.name)} ${typed((period ?? medicine).strength)}</b>${details && [' · ', typed(details)]}`,
      period === last ? typed(now) : 'Changed, see below',
      taken,
      skipped,
      missed,
      markup`<b>${percent === undefined ? noShare : `${percent}%`}</b>`,
    ]);
  });
}

/** The period's changes, after the last one before it, which says how things stood. */
function changesRow({ changes }: ListedMedicine, { filter }: DoctorPage): Markup[] {
  const earlier = changes.filter(({ day }) => day < filter.from).length;
  const told = changes.slice(Math.max(0, earlier - 1));
  const lines = told
    .slice(-MOST_CHANGES)
    .map(({ day, text }) => markup`<li>${formatDay(day)} – ${typed(text)}.</li> `);
  const untold = told.length - lines.length;
  if (lines.length === 0) return [];
  return [
    markup`<tr class="changes"><td colspan="${COLUMNS.length}"><ul>${untold > 0 && markup`<li>${countOf(untold, 'earlier change')}, then:</li>`}${lines}</ul></td></tr>`,
  ];
}

export function medicinesSection(page: DoctorPage): Content {
  if (page.medicines.length === 0) return undefined;
  return section('Medicines', [
    table({
      className: 'medicines lead-2',
      columns: COLUMNS,
      rows: page.medicines.flatMap((listed) => [
        ...doseRows(listed, page),
        ...changesRow(listed, page),
      ]),
    }),
    aside('Missed means that the dose was not marked in the app.'),
  ]);
}

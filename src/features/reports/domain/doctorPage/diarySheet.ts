import { figureColumns } from '@/features/charts/domain/figureColumns';
import {
  diaryAverage,
  diaryColumns,
  type Diary,
  type DiaryCell,
} from '@/features/pressure/domain/diary';
import { LOW_PRESSURE_WORDS } from '@/features/readings/domain/kinds/pressure';
import { batchesOf } from '@/shared/utils/batches';
import { formatDay } from '@/shared/utils/dateWords';
import { countOf } from '@/shared/utils/numbers';

import type { Printing } from './contents';
import { aside, markup, type Content } from './markup';
import { entry, sheet } from './sheet';

/** The two readings of a sitting share a line. */
function cellLines({ readings, count }: DiaryCell, printing: Printing): Content[] {
  const pairs = batchesOf(
    readings.map((reading) => [entry(reading, printing), '\u2002']),
    2,
  );
  return count > readings.length ? [...pairs, `and ${count - readings.length} more`] : pairs;
}

/** Undefined for a page without readings. */
export function diarySheet(printing: Printing, diary: Diary): Content {
  const { profile } = printing;
  const {
    cells,
    leftOut,
    figures: { all },
  } = diary;
  if (all.summary.count === 0) return undefined;
  const columns = diaryColumns(diary);
  const { average, pulse } = figureColumns({ type: 'bp', units: profile });
  const { sysMax, diaMax } = profile.targets;
  return sheet(printing, {
    title: 'Blood pressure diary',
    facts: ['Pressure in mmHg, with the pulse in brackets'],
    columns: columns.map(({ label }) => label),
    remarksLabel: 'Notes and tags',
    dayOf(day) {
      const own = columns.map(({ key }) => cells[day]?.[key] ?? { count: 0, readings: [] });
      return {
        cells: own.map((cell) => cellLines(cell, printing)),
        readings: own.flatMap(({ readings }) => readings),
        leftOut: day === leftOut,
      };
    },
    averages: columns.map(({ key }) => diaryAverage(diary, key, profile)),
    foot: [
      markup`<p class="period">Average of ${countOf(all.summary.count, 'reading')}: ${average.of(all).value} mmHg${all.pulse !== undefined && `, pulse ${pulse.of(all).value}`}</p>`,
      leftOut &&
        markup`<p>The first day, ${formatDay(leftOut, 'ddd D MMM')}, is left out of the averages.</p>`,
      aside(
        `↑ means that either number is at or above ${sysMax}/${diaMax}. ↓ means that either is ${LOW_PRESSURE_WORDS.toLowerCase()}.`,
      ),
    ],
  });
}

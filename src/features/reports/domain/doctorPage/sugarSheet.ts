import { formatStored } from '@/features/readings/domain/scale';
import { describeValue, mainScale } from '@/features/readings/domain/wording';
import type { GridCell, LogbookGrid } from '@/features/sugar/domain/logbookGrid';
import type { Day } from '@/shared/utils/days';
import { countOf } from '@/shared/utils/numbers';
import { foldCase } from '@/shared/utils/text';

import type { DoctorPage, Printing } from './contents';
import type { DateNamer } from './frame';
import { aside, markup, ownedHeading, row, table, typed, type Content } from './markup';
import { entry, lines, sheet } from './sheet';

/** The parts of a printed grid. A kind of insulin is a small letter in the cells, which the key spells out. */
function printedGrid({ cells, columns, hasExtras, hasOffScale }: LogbookGrid, printing: Printing) {
  const { profile } = printing;
  const scale = mainScale('glucose', profile);
  const figure = (average?: number): string =>
    average === undefined ? '–' : formatStored(average, scale);

  const kinds = new Map<string, { letter: string; name: string }>();
  for (const { values } of Object.values(cells).flatMap((day) =>
    Object.values(day).flatMap(({ extras }) => extras),
  )) {
    if (!values.kind || kinds.has(foldCase(values.kind))) continue;
    kinds.set(foldCase(values.kind), { letter: (10 + kinds.size).toString(36), name: values.kind });
  }

  function cellLines({ readings, count, average, extras }: GridCell): Content[] {
    const amounts = extras.map((extra, index) => {
      const letter = kinds.get(foldCase(extra.values.kind ?? ''))?.letter;
      return markup`${index > 0 && ', '}${describeValue(extra, profile).replace(' ', '\u00a0')}${letter && markup`<sup>${letter}</sup>`}`;
    });
    return [
      ...(readings.length === count
        ? readings.map((reading) => entry(reading, printing))
        : [markup`${figure(average)} <small>average of ${countOf(count, 'reading')}</small>`]),
      ...(amounts.length > 0 ? [markup`<i>${amounts}</i>`] : []),
    ];
  }

  const cellsOf = (day: Day): GridCell[] =>
    columns.map(({ key }) => cells[day]?.[key] ?? { count: 0, readings: [], extras: [] });
  return {
    unit: scale.unit,
    labels: columns.map(({ label }) => label),
    averages: columns.map(({ average }) => figure(average)),
    dayOf: (day: Day) => ({
      cells: cellsOf(day).map(cellLines),
      readings: cellsOf(day).flatMap(({ readings, extras }) => [...readings, ...extras]),
    }),
    key: [
      '↑ means above target, and ↓ means below target.',
      hasOffScale && ' HI and LO are left out of the averages.',
      hasExtras && ' Carbs and insulin are in italics.',
      [...kinds.values()].map(({ letter, name }) => markup` <sup>${letter}</sup>${typed(name)}.`),
    ],
  };
}

/** The grid inside the doctor's document, whose log has the foods and notes. */
export function gridSection(page: DoctorPage, nameDate: DateNamer): Content {
  if (!page.grid) return undefined;
  const { unit, labels, averages, dayOf, key } = printedGrid(page.grid, page);
  const days = Object.keys(page.grid.cells).sort();
  return table({
    className: 'grid',
    title: [
      ownedHeading(`Sugar logbook (${unit})`, page.profile.name),
      aside([key, ' Days with nothing logged are left out.']),
    ],
    columns: ['Date', ...labels],
    rows: [
      ...days.map((day) => row([nameDate(day), ...dayOf(day).cells.map(lines)])),
      row(['Average', ...averages], 'strong'),
    ],
  });
}

/** Undefined for a page without readings. */
export function logbookSheet(printing: Printing, grid: LogbookGrid): Content {
  if (grid.columns.length === 0) return undefined;
  const { unit, labels, averages, dayOf, key } = printedGrid(grid, printing);
  return sheet(printing, {
    title: 'Sugar logbook',
    facts: [`Blood sugar in ${unit}`],
    columns: labels,
    remarksLabel: 'Foods, notes and tags',
    dayOf,
    averages,
    foot: aside(key),
  });
}

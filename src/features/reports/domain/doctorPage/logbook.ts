import { servingsOf } from '@/features/foods/domain/food';
import { standingOf } from '@/features/readings/domain/assess';
import { quoted } from '@/features/readings/domain/filterWords';
import { KINDS } from '@/features/readings/domain/kinds';
import type { LoggedReading } from '@/features/readings/domain/reading';
import { formatStored } from '@/features/readings/domain/scale';
import {
  describeValue,
  detailsOf,
  headlineOf,
  mainScale,
} from '@/features/readings/domain/wording';
import { logbookGrid, STANDING_ARROWS } from '@/features/sugar/domain/logbookGrid';
import { nameTimeOf } from '@/shared/utils/dateWords';
import { dayOf } from '@/shared/utils/days';

import { categoryWords, isFlagged } from './flagged';
import { aside, markup, row, table, typed, type Content, type Markup } from './markup';
import type { DateNamer, DoctorPage } from './contents';

// Pages come apart, so each says whose it is.
const heading = (title: string, { profile }: DoctorPage): Markup =>
  markup`<h2>${title} · ${typed(profile.name)}</h2>`;

function gridEntry(reading: LoggedReading, { profile }: DoctorPage): Markup {
  const arrow = STANDING_ARROWS[standingOf(reading, profile.targets) ?? 'within'];
  const { figure } = headlineOf(reading, profile);
  return markup`<div><span class="${arrow && 'strong'}">${figure}${arrow}</span> <small>${nameTimeOf(reading.takenAt)}</small></div>`;
}

export function gridSection(page: DoctorPage, nameDate: DateNamer): Content {
  const sugar = page.readings.filter(({ type }) => type === 'glucose');
  if (sugar.length === 0) return undefined;
  const scale = mainScale('glucose', page.profile);
  const { columns, rows } = logbookGrid(sugar, page.logged);
  const days = rows
    .filter(({ cells }) => cells.some((cell) => cell.length > 0))
    .map(({ day, cells }) =>
      row([nameDate(day), ...cells.map((cell) => cell.map((reading) => gridEntry(reading, page)))]),
    );
  const averages = columns.map(({ average }) =>
    average === undefined ? '–' : formatStored(average, scale),
  );
  return table({
    className: 'grid',
    title: [
      heading(`Sugar logbook (${scale.unit})`, page),
      aside('↑ above target, ↓ below target. Days without a sugar reading are left out.'),
    ],
    columns: ['Date', ...columns.map(({ label }) => label)],
    rows: [...days, row(['Average', ...averages], 'strong')],
  });
}

/** "Chapati × 2, Dal". */
function foodsLine({ values }: LoggedReading, { foods }: DoctorPage): Content {
  const names = servingsOf(foods, values.foodIds ?? []).map(
    ({ id, food, portions }) => `${food?.name ?? id}${portions > 1 ? ` × ${portions}` : ''}`,
  );
  return names.length > 0 && markup`<div>${names.join(', ')}</div>`;
}

function logCells(reading: LoggedReading, page: DoctorPage, nameDate: DateNamer): Content[] {
  const { type, takenAt, note, tags } = reading;
  return [
    nameDate(dayOf(takenAt)),
    nameTimeOf(takenAt),
    describeValue(reading, page.profile),
    [
      typed([KINDS[type].label, ...detailsOf(reading, page.profile)].join(', ')),
      foodsLine(reading, page),
    ],
    categoryWords(reading, page),
    [
      page.includeNotes && note && markup`<div class="note" dir="auto">${note}</div>`,
      tags.length > 0 && markup`<div>Tags:${tags.map((tag) => [' ', typed(quoted(tag))])}</div>`,
    ],
  ];
}

export function logSection(page: DoctorPage, nameDate: DateNamer): Markup {
  const rows = page.readings.map((reading, index) => {
    const newDay = dayOf(reading.takenAt) !== dayOf(page.readings[index - 1]?.takenAt ?? '');
    const looks = [newDay && 'new-day', isFlagged(reading, page) && 'flagged'];
    return row(logCells(reading, page, nameDate), looks.filter(Boolean).join(' '));
  });
  return table({
    className: 'log',
    title: heading('Full log', page),
    columns: [
      'Date',
      'Time',
      'Value',
      'Reading',
      'Category',
      page.includeNotes ? 'Note and tags' : 'Tags',
    ],
    rows,
  });
}

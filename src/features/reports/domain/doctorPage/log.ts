import { amountsInWords } from '@/features/charts/domain/figureWords';
import { KINDS } from '@/features/readings/domain/kinds';
import type { LoggedReading } from '@/features/readings/domain/reading';
import { describeValue, detailsOf } from '@/features/readings/domain/wording';
import { nameTimeOf } from '@/shared/utils/dateWords';
import { dayOf } from '@/shared/utils/days';
import { countOf } from '@/shared/utils/numbers';

import type { CrowdedDay, DoctorPage } from './contents';
import { categoryWords, isFlagged } from './flagged';
import type { DateNamer } from './frame';
import { markup, ownedHeading, row, table, typed, type Content, type Markup } from './markup';
import { foodsOf, noteAndTags } from './remarks';

function logCells(reading: LoggedReading, page: DoctorPage, nameDate: DateNamer): Content[] {
  const { type, takenAt } = reading;
  const foods = foodsOf(reading, page);
  return [
    nameDate(dayOf(takenAt)),
    nameTimeOf(takenAt),
    describeValue(reading, page.profile),
    [
      typed([KINDS[type].label, ...detailsOf(reading, page.profile)].join(', ')),
      foods && markup`<div>${foods}</div>`,
    ],
    categoryWords(reading, page),
    noteAndTags(reading, page),
  ];
}

function crowdRow(
  { type, day, count, amount, secondAmount }: CrowdedDay,
  page: DoctorPage,
  nameDate: DateNamer,
): Markup {
  const average =
    amount !== null &&
    `, average ${amountsInWords({ type, units: page.profile }, { amount, secondAmount: secondAmount ?? undefined })}`;
  return markup`<tr class="new-day"><td>${nameDate(day)}</td><td class="crowd" colspan="5">${KINDS[type].label}: ${countOf(count, 'reading')}${average}. The lowest and the highest are among those listed.</td></tr>`;
}

export function logSection(page: DoctorPage, nameDate: DateNamer): Markup {
  const rows = page.readings.flatMap((reading, index) => {
    const day = dayOf(reading.takenAt);
    const newDay = day !== dayOf(page.readings[index - 1]?.takenAt ?? '');
    const crowds = newDay ? page.crowded.filter((crowded) => crowded.day === day) : [];
    const looks = [
      newDay && crowds.length === 0 && 'new-day',
      isFlagged(reading, page) && 'flagged',
    ];
    return [
      ...crowds.map((crowded) => crowdRow(crowded, page, nameDate)),
      row(logCells(reading, page, nameDate), looks.filter(Boolean).join(' ')),
    ];
  });
  return table({
    className: 'log',
    title: ownedHeading('Log', page.profile.name),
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

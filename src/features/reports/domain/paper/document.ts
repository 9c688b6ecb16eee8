import { describeFilter } from '@/features/readings/domain/filterWords';
import { KINDS } from '@/features/readings/domain/kinds';
import { mainScale } from '@/features/readings/domain/wording';
import { formatDay } from '@/shared/utils/dateWords';
import type { Day } from '@/shared/utils/days';
import { countOf } from '@/shared/utils/numbers';

import { chartFigure } from './chart';
import { flaggedSections } from './flagged';
import { gridSection, logSection } from './logbook';
import { aside, markup, typed, type Markup } from './markup';
import { medicinesSection, othersSection, pressureSection, sugarSection } from './overview';
import type { DateNamer, Paper } from './paper';
import { STYLES } from './styles';

/** Formats each day once, however many readings it has. */
function dateNamer(): DateNamer {
  const names = new Map<Day, string>();
  return (day) => {
    const name = names.get(day) ?? formatDay(day);
    names.set(day, name);
    return name;
  };
}

function header(paper: Paper, dates: string, nameDate: DateNamer): Markup {
  const filters = describeFilter({ ...paper.filter, from: undefined, to: undefined });
  const units = paper.types
    .filter(({ type }) => type === 'glucose' || type === 'bp' || type === 'weight')
    .map(({ type, units }) => `${KINDS[type].label} in ${mainScale(type, units).unit}`);
  const facts = [
    countOf(paper.readings.length, 'reading'),
    ...units,
    !paper.includeNotes && 'Notes left out',
  ];
  return markup`<header>
    <h1>${typed(paper.profile.name)}</h1>
    <p class="period">Home readings, ${dates}</p>
    <p>${facts.filter(Boolean).join(' · ')}</p>
    ${filters.length > 0 && markup`<p><b>Filtered, so other readings are not shown:</b> ${typed(filters.join(' · '))}</p>`}
    ${aside(`From the person’s own logbook, ${nameDate(paper.today)}. Targets are those set in the app. Category names describe ranges and are not a diagnosis.`)}
  </header>`;
}

export function documentHtml(paper: Paper): string {
  const nameDate = dateNamer();
  const { from, to } = paper.period;
  const dates = [...new Set([from, to])].map(nameDate).join(' – ');
  const flagged = flaggedSections(paper, nameDate);
  const summary = [
    header(paper, dates, nameDate),
    sugarSection(paper),
    flagged.brief,
    pressureSection(paper),
    medicinesSection(paper),
    chartFigure(paper, nameDate),
    othersSection(paper, nameDate),
  ];
  const detail = [flagged.whole, gridSection(paper, nameDate), logSection(paper, nameDate)];
  return markup`<!doctype html>
<html lang="en-GB"><head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${paper.profile.name}, ${dates}</title>
${STYLES}
</head><body><div class="summary">${summary}</div><div class="detail">${detail}</div></body></html>`
    .html;
}

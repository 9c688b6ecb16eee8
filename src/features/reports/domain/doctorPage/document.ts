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
import type { DateNamer, DoctorPage } from './contents';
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

function header(page: DoctorPage, dates: string, nameDate: DateNamer): Markup {
  const filters = describeFilter({ ...page.filter, from: undefined, to: undefined });
  const units = page.types
    .filter(({ type }) => type === 'glucose' || type === 'bp' || type === 'weight')
    .map(({ type, units }) => `${KINDS[type].label} in ${mainScale(type, units).unit}`);
  const facts = [
    countOf(page.readings.length, 'reading'),
    ...units,
    !page.includeNotes && 'Notes left out',
  ];
  return markup`<header>
    <h1>${typed(page.profile.name)}</h1>
    <p class="period">Home readings, ${dates}</p>
    <p>${facts.filter(Boolean).join(' · ')}</p>
    ${filters.length > 0 && markup`<p><b>Filtered, so other readings are not shown:</b> ${typed(filters.join(' · '))}</p>`}
    ${aside(`From the person’s own logbook, ${nameDate(page.today)}. Targets are those set in the app. Category names describe ranges and are not a diagnosis.`)}
  </header>`;
}

export function documentHtml(page: DoctorPage): string {
  const nameDate = dateNamer();
  const { from, to } = page.period;
  const dates = [...new Set([from, to])].map(nameDate).join(' – ');
  const flagged = flaggedSections(page, nameDate);
  const summary = [
    header(page, dates, nameDate),
    sugarSection(page),
    flagged.brief,
    pressureSection(page),
    medicinesSection(page),
    chartFigure(page, nameDate),
    othersSection(page, nameDate),
  ];
  const detail = [flagged.whole, gridSection(page, nameDate), logSection(page, nameDate)];
  return markup`<!doctype html>
<html lang="en-GB"><head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${page.profile.name}, ${dates}</title>
${STYLES}
</head><body><div class="summary">${summary}</div><div class="detail">${detail}</div></body></html>`
    .html;
}

import { describeFilter } from '@/features/readings/domain/filterWords';
import { formatDay } from '@/shared/utils/dateWords';
import type { Day } from '@/shared/utils/days';

import type { Printing } from './contents';
import { markup, typed, type Content, type Markup } from './markup';
import { STYLES } from './styles';

/** Gives "Wed 3 Jun 2026". */
export type DateNamer = (day: Day) => string;

/** Formats each day once, however many readings it has. */
export function dateNamer(): DateNamer {
  const names = new Map<Day, string>();
  return (day) => {
    const name = names.get(day) ?? formatDay(day, 'ddd D MMM YYYY');
    names.set(day, name);
    return name;
  };
}

const datesOf = ({ filter: { from, to } }: Printing): string =>
  [...new Set([from, to])].map((day) => formatDay(day)).join(' – ');

export function header(printing: Printing, title: string, facts: (string | false)[]): Markup {
  const { profile, filter, includeNotes, today } = printing;
  const filters = describeFilter({ ...filter, from: undefined, to: undefined });
  const said = [
    ...facts,
    !includeNotes && 'Notes left out',
    `From the person’s own logbook, printed on ${formatDay(today)}`,
  ];
  return markup`<header>
    <div class="titles"><h1>${typed(profile.name)}</h1> <p class="period">${title}, ${datesOf(printing)}</p></div>
    <p>${said.filter(Boolean).join(' · ')}</p>
    ${filters.length > 0 && markup`<p><b>Only these readings are included:</b> ${typed(filters.join(' · '))}</p>`}
  </header>`;
}

export function documentHtml(printing: Printing, body: Content): string {
  return markup`<!doctype html>
<html lang="en-GB"><head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${printing.profile.name}, ${datesOf(printing)}</title>
${STYLES}
</head><body>${body}</body></html>`.html;
}

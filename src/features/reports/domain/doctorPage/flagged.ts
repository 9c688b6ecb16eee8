import { categoryOf, dangerOf } from '@/features/readings/domain/assess';
import { CATEGORIES } from '@/features/readings/domain/category';
import { KINDS } from '@/features/readings/domain/kinds';
import type { LoggedReading } from '@/features/readings/domain/reading';
import { describeTiming, describeValue } from '@/features/readings/domain/wording';
import { nameMoment } from '@/shared/utils/dateWords';

import { aside, markup, section, type Content, type Markup } from './markup';
import type { DateNamer, DoctorPage } from './contents';

const ON_PAGE_ONE = 12;

const isLowSugar = (reading: LoggedReading, { profile }: DoctorPage): boolean =>
  reading.type === 'glucose' && categoryOf(reading, profile.targets) === 'low';

export const isFlagged = (reading: LoggedReading, page: DoctorPage): boolean =>
  dangerOf(reading) !== undefined || isLowSugar(reading, page);

/** The category, with a mark for a critical reading: sugar of 45 and of 69 are both Low. */
export function categoryWords(reading: LoggedReading, { profile }: DoctorPage): string {
  const category = categoryOf(reading, profile.targets);
  if (category === 'logged') return '';
  return `${CATEGORIES[category].label}${dangerOf(reading) ? ' (critical)' : ''}`;
}

function list(readings: readonly LoggedReading[], page: DoctorPage, nameDate: DateNamer): Markup {
  return markup`<ul>${readings.map((reading) => {
    const when = nameMoment(reading.takenAt, nameDate);
    const value = `${describeValue(reading, page.profile)}, ${categoryWords(reading, page)}`;
    const what = describeTiming(reading) ?? KINDS[reading.type].label;
    return markup`<li>${when} · <span class="${dangerOf(reading) && 'strong'}">${value}</span> · ${what}</li>`;
  })}</ul>`;
}

/** The dated lows and critical readings for page one, and the whole list if that is too long. */
export function flaggedSections(
  page: DoctorPage,
  nameDate: DateNamer,
): { brief: Content; whole?: Content } {
  if (!page.types.some(({ type }) => KINDS[type].dangerRules)) return { brief: undefined };
  const hasSugar = page.contexts.length > 0;
  const title = hasSugar ? 'Lows and critical readings' : 'Critical readings';
  const flagged = page.readings.filter((reading) => isFlagged(reading, page));
  if (flagged.length === 0)
    return { brief: section(title, markup`<p>None among these readings.</p>`) };

  const critical = flagged.filter((reading) => dangerOf(reading));
  const lows = flagged.filter((reading) => isLowSugar(reading, page));
  const counts = markup`<p>${hasSugar && `Sugar below target: ${lows.length} · `}Critical, low or high: ${critical.length}</p>`;
  const all = list(flagged, page, nameDate);
  if (flagged.length <= ON_PAGE_ONE) return { brief: section(title, [counts, all]) };

  const lesser = flagged.filter((reading) => !dangerOf(reading));
  const chosen = new Set([...lesser, ...critical].slice(-ON_PAGE_ONE));
  const shown = flagged.filter((reading) => chosen.has(reading));
  return {
    brief: section(title, [
      counts,
      list(shown, page, nameDate),
      aside(
        `${ON_PAGE_ONE} of ${flagged.length}, chosen by critical first and then latest. All are listed after this summary.`,
      ),
    ]),
    whole: section(`${title}, in full`, all),
  };
}

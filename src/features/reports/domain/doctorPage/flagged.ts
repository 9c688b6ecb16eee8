import { wasOrWere } from '@/features/charts/domain/figureWords';
import { categoryOf, dangerOf, labelCategory } from '@/features/readings/domain/assess';
import { KINDS } from '@/features/readings/domain/kinds';
import type { LoggedReading } from '@/features/readings/domain/reading';
import { describeTiming, describeValue } from '@/features/readings/domain/wording';
import { nameMoment } from '@/shared/utils/dateWords';
import { countOf } from '@/shared/utils/numbers';

import type { DoctorPage } from './contents';
import type { DateNamer } from './frame';
import { aside, markup, section, type Content, type Markup } from './markup';
import { noteAndTags } from './remarks';

const ON_PAGE_ONE = 6;

export const isFlagged = (reading: LoggedReading, { profile }: DoctorPage): boolean =>
  dangerOf(reading) !== undefined ||
  (reading.type === 'glucose' && categoryOf(reading, profile.targets) === 'low');

/** The category, in stronger words for a critical reading: sugar of 45 and of 69 are both Low. */
export function categoryWords(reading: LoggedReading, { profile }: DoctorPage): string {
  const category = categoryOf(reading, profile.targets);
  const danger = dangerOf(reading);
  if (reading.type === 'glucose' && danger) return `Very ${danger}`;
  return category === 'logged' ? '' : labelCategory(reading.type, category);
}

function list(readings: readonly LoggedReading[], page: DoctorPage, nameDate: DateNamer): Markup {
  return markup`<ul class="columns">${readings.map((reading) => {
    const when = nameMoment(reading.takenAt, nameDate);
    const value = `${describeValue(reading, page.profile)}, ${categoryWords(reading, page)}`;
    const what = describeTiming(reading) ?? KINDS[reading.type].label;
    const said = noteAndTags(reading, page);
    return markup`<li>${when} · <span class="${dangerOf(reading) && 'strong'}">${value}</span> · ${what}${said && [' · ', said]}</li>`;
  })}</ul>`;
}

function countsSentence({ figures }: DoctorPage): string {
  const lows = figures.find(({ type }) => type === 'glucose')?.all.summary.categories;
  const critical = (['low', 'high'] as const)
    .map((end) => ({
      end,
      count: figures.reduce((sum, { all }) => sum + all.summary.dangers[end], 0),
    }))
    .filter(({ count }) => count > 0);
  const were = (count: number, noun: string): string =>
    `${count > 0 ? countOf(count, noun) : `No ${noun}`} ${wasOrWere(count || 1)}`;
  return [
    lows && `${were(lows.low ?? 0, 'sugar reading')} low.`,
    ...critical.map(({ end, count }) => `${were(count, 'reading')} very ${end}.`),
    critical.length === 0 && 'No reading was very low or very high.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** The dated lows and critical readings, with their notes, and the whole list if that is too long. */
export function flaggedSections(
  page: DoctorPage,
  nameDate: DateNamer,
): { brief: Content; whole?: Content } {
  if (!page.figures.some(({ type }) => KINDS[type].dangerRules)) return { brief: undefined };
  const title = 'Low and very high readings';
  const flagged = page.readings.filter((reading) => isFlagged(reading, page));
  const counts = markup`<p>${countsSentence(page)}</p>`;
  if (flagged.length === 0) return { brief: section(title, counts) };

  const partly =
    page.crowded.length > 0 &&
    aside(
      'For a day with very many readings, this list has only the lowest, the highest and those with a note, a tag or a timing such as Fasting.',
    );
  const all = [list(flagged, page, nameDate), partly];
  if (flagged.length <= ON_PAGE_ONE) return { brief: section(title, [counts, all]) };

  // The sort keeps the order of time among equals, so the latest of each rank are chosen.
  const rank = (reading: LoggedReading): number =>
    (dangerOf(reading) ? 2 : 0) + (page.includeNotes && reading.note ? 1 : 0);
  const chosen = new Set([...flagged].sort((a, b) => rank(a) - rank(b)).slice(-ON_PAGE_ONE));
  const shown = flagged.filter((reading) => chosen.has(reading));
  return {
    brief: section(title, [
      counts,
      list(shown, page, nameDate),
      aside(
        `Only ${ON_PAGE_ONE} are shown here, chosen by how serious and how recent they are. The whole list follows this summary.`,
      ),
    ]),
    whole: section(`${title}: the whole list`, all),
  };
}

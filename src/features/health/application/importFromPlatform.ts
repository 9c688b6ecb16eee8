import type { Profile } from '@/features/profiles/domain/profile';
import { totalOnSameDay } from '@/features/readings/application/saveReading';
import {
  arePossible,
  storeDeviceReadings,
  type DeviceEntry,
} from '@/features/readings/application/storeDeviceReadings';
import { READING_PARTS } from '@/features/readings/domain/readingParts';
import { readingTable } from '@/features/readings/infrastructure/readingTable';
import type { Db, Trx } from '@/shared/db/tables';
import { revise } from '@/shared/records/parts';
import { addDays, localDay, localInstant, toZonedTime, type Day } from '@/shared/utils/days';

import { HISTORY_DAYS, type Position, type SampleType } from '../domain/healthLink';
import { entryOf } from '../domain/healthSample';
import type { DailySteps, HealthBridge } from './healthBridge';
import { changeLink } from './linkState';

/** A watch may hand its steps over days late. */
const STEPS_RECHECK_DAYS = 7;

const startOf = (day: Day): Date => new Date(localInstant(day, '00:00'));

/** Saves a page at a time, and returns how many readings were new. */
export async function importSamples(
  db: Db,
  bridge: HealthBridge,
  profile: Profile,
  type: SampleType,
  from: Position,
): Promise<number> {
  let { bookmark } = from;
  let added = 0;
  for (let more = true; more;) {
    const page = await bridge.read(type, startOf(from.since), bookmark);
    bookmark = page.bookmark;
    if (page.samples.length === 0 && bookmark === from.bookmark) break;
    const entries = page.samples.map((sample) => entryOf(type, sample)).filter(arePossible);
    more = await changeLink(db, profile.id, async (link, trx) => {
      const position = link.on[type];
      if (!position) return false;
      added += (await storeDeviceReadings(trx, profile.id, 'health', entries)).length;
      // A bookmark from the middle of a run may not outlive that run.
      if (!page.more) position.bookmark = page.bookmark;
      return page.more;
    });
  }
  return added;
}

/** Adds or updates a day's total, unless the person typed, corrected or deleted it. */
async function storeSteps(
  trx: Trx,
  profile: Profile,
  { day, count }: DailySteps,
  lastImported: number | undefined,
): Promise<boolean> {
  const entry: DeviceEntry = {
    type: 'steps',
    sourceId: `steps/${day}`,
    takenAt: toZonedTime(startOf(day).getTime()),
    values: { count },
    tags: [],
  };
  if (count === 0 || !arePossible(entry)) return false;
  const stored = await totalOnSameDay(trx, profile, entry);
  if (!stored) return (await storeDeviceReadings(trx, profile.id, 'health', [entry])).length > 0;
  const corrected = lastImported !== undefined && stored.values.count !== lastImported;
  if (stored.sourceId !== entry.sourceId || corrected) return false;
  if (stored.values.count !== count)
    await readingTable.put(trx, [revise(READING_PARTS, stored, { values: entry.values })]);
  return true;
}

/** Returns how many days' totals were added or changed. */
export async function importSteps(
  db: Db,
  bridge: HealthBridge,
  profile: Profile,
  { since }: Position,
): Promise<number> {
  const totals = await bridge.readSteps(startOf(since));
  return changeLink(db, profile.id, async (link, trx) => {
    if (!link.on.steps) return 0;
    const imported = link.importedSteps ?? {};
    let changed = 0;
    for (const { day, count } of totals) {
      if (count === imported[day]) continue;
      if (!(await storeSteps(trx, profile, { day, count }, imported[day]))) continue;
      imported[day] = count;
      changed++;
    }
    link.on.steps = { since: addDays(localDay(), -STEPS_RECHECK_DAYS) };
    // Switching steps off and on again reads the whole history.
    const oldest = addDays(localDay(), -HISTORY_DAYS);
    link.importedSteps = Object.fromEntries(
      Object.entries(imported).filter(([day]) => day >= oldest),
    );
    return changed;
  });
}

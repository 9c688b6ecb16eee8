import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

import { adherenceLine, DAYS, doseLines, readingLines, ZONE } from '@test/householdLines';
import { aReading } from '@test/logbooks';

import { dosesBetween } from '@/features/medicines/domain/dosesBetween';
import { syncReplySchema } from '@/features/sync/domain/protocol';

import { readFixture, startFromDump } from './support/dumps';

process.env.TZ = ZONE;

// PGlite opens only folders of its own major version, so a new one needs a way to carry data over.
const FIRST_EMBEDDED_MAJOR = '19';

test('a database of version 1 opens with all its records, and takes new ones', async (t) => {
  const backend = await startFromDump('version1.sql');
  t.after(backend.stop);

  const { userId, sync } = await backend.signIn('first-release');
  assert.equal(userId, '7791d108-adc0-4987-bb28-e14614e9d51d');
  const { profiles, readings, medicines, doseEvents, cursor } = syncReplySchema.parse(await sync());
  assert.equal(profiles[0].name, 'Test');
  assert.deepEqual(
    readings.map(({ values, note, deleted }) => deleted || [values, note]),
    [[{ mgdl: 126 }, 'खाली पेट'], [{ sys: 135, dia: 85, pulse: 72 }, undefined], true],
  );
  assert.deepEqual([medicines[0].name, doseEvents[0].status], ['Metformin', 'taken']);

  const added = aReading({ profileId: profiles[0].id });
  await sync({ readings: [added] });
  assert.deepEqual(
    (await sync({ cursor })).readings.map(({ id }) => id),
    [added.id],
  );

  if (backend.settings.DATA_DIR) {
    const major = readFileSync(path.join(backend.settings.DATA_DIR, 'pglite/PG_VERSION'), 'utf8');
    assert.equal(major.trim(), FIRST_EMBEDDED_MAJOR);
  }
});

describe('the household of version 1', () => {
  const { token, unsentRequest, figures } = JSON.parse(readFixture('version1-household.json'));
  let backend, account;

  before(async () => {
    backend = await startFromDump('version1-household.sql');
    account = await backend.signIn('household');
  });
  after(() => backend.stop());

  const held = async () => syncReplySchema.parse(await account.sync());

  test('gives a new phone the same readings and doses', async () => {
    const { profiles, readings, medicines, doseEvents } = await held();
    const served = {};
    for (const profile of profiles.filter(({ deleted }) => !deleted)) {
      const own = (records) =>
        records.filter(({ profileId, deleted }) => profileId === profile.id && !deleted);
      const doses = dosesBetween(own(medicines), own(doseEvents), DAYS);
      served[profile.name] = {
        readings: readingLines(own(readings), profile),
        doses: doseLines(doses),
        adherence: adherenceLine(doses),
      };
    }
    assert.deepEqual(served, figures);
    assert.deepEqual(
      [profiles, readings, medicines].map((list) => list.filter(({ deleted }) => deleted).length),
      [1, 1, 1],
    );
  });

  test('serves the old app’s next request, or refuses it and changes nothing', async () => {
    const earlier = await held();
    const { status } = await backend.call('POST', '/sync', { token, body: unsentRequest });
    const later = await held();
    if (status === 426) return assert.deepEqual(later, earlier);

    assert.equal(status, 200);
    for (const kind of ['profiles', 'readings', 'medicines', 'doseEvents']) {
      const sent = unsentRequest[kind];
      const untouched = (records) => records.filter(({ id }) => !sent.some((one) => one.id === id));
      assert.deepEqual(untouched(later[kind]), untouched(earlier[kind]));
      for (const record of sent) {
        const kept = later[kind].find(({ id }) => id === record.id);
        for (const field of ['deleted', 'values', 'note', 'status']) {
          assert.deepEqual(kept[field], record[field]);
        }
      }
    }
  });
});

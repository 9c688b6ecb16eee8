import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { aReading } from '@test/logbooks';
import { sql } from 'kysely';

import { syncReplySchema } from '@/features/sync/domain/protocol';

import { openDatabase } from '../src/db/openDatabase';
import { freshStorage, startBackend } from './support/backend';

// PGlite opens only folders of its own major version, so a new one needs a way to carry data over.
const FIRST_EMBEDDED_MAJOR = '19';

test('a database of version 1 opens with all its records, and takes new ones', async (t) => {
  const storage = await freshStorage();
  const db = await openDatabase(storage.settings);
  const dump = readFileSync(path.join(__dirname, 'fixtures/version1.sql'), 'utf8');
  for (const statement of dump.split(';\n')) await sql.raw(statement).execute(db);
  await db.destroy();
  const backend = await startBackend({ storage });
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

  if (storage.settings.DATA_DIR) {
    const major = readFileSync(path.join(storage.settings.DATA_DIR, 'pglite/PG_VERSION'), 'utf8');
    assert.equal(major.trim(), FIRST_EMBEDDED_MAJOR);
  }
});

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { aReading } from '@test/logbooks';

import { startFromDump } from './support/dumps';

const liveById = (records) =>
  new Map(records.filter(({ deleted }) => !deleted).map((record) => [record.id, record]));

test('a database of version 2 serves what its phone backed up, and takes new records', async (t) => {
  const backend = await startFromDump('version2.sql');
  t.after(backend.stop);
  const { sync } = await backend.signIn('household');

  const served = await sync();
  const backup = JSON.parse(readFileSync('test/fixtures/version2/backup.json', 'utf8'));
  for (const kind of ['profiles', 'readings', 'medicines', 'doseEvents', 'routineTests']) {
    assert.deepEqual(liveById(served[kind]), liveById(backup[kind]));
  }

  const { cursor, state } = served;
  const added = aReading({ profileId: backup.profiles[0].id });
  await sync({ cursor, state, readings: [added] });
  assert.deepEqual([...liveById((await sync({ cursor, state })).readings).keys()], [added.id]);
});

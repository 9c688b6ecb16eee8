import assert from 'node:assert/strict';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';

import { openDurablePglite } from '../src/db/durablePglite';

test('the embedded database flushes its log to the disk before a commit returns', async (t) => {
  const folder = fs.mkdtempSync(path.join(tmpdir(), 'logbook-pglite-'));
  const pglite = await openDurablePglite(folder);
  t.after(() => pglite.close().then(() => fs.rmSync(folder, { recursive: true })));
  await pglite.query('create table notes (text text)');
  const fsync = t.mock.method(fs, 'fsyncSync');

  await pglite.query(`insert into notes values ('kept')`);

  const flushed = fsync.mock.calls.map((call) => fs.fstatSync(call.arguments[0]).ino);
  const { rows } = await pglite.query('select pg_walfile_name(pg_current_wal_lsn()) as name');
  assert.ok(flushed.includes(fs.statSync(path.join(folder, 'pg_wal', rows[0].name)).ino));
});

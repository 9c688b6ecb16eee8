// Run by readBackup.test.ts in a process with a small heap. It prints what each file came to.
import { readFileSync } from 'node:fs';

import { InvalidBackup } from '@/features/backup/domain/backup';
import { readBackup } from '@/features/backup/domain/readBackup';
import { RECORD_KINDS } from '@/shared/records/record';

import { fileOf, longFile } from './files';
import { aProfile, aReading, seededRandom } from './logbooks';
import { aMedicine } from './medicines';

const MB = 2 ** 20;
const household = readFileSync('test/fixtures/version1/household/backup.json');
const random = seededRandom(20270106);
const below = (limit) => Math.floor(random() * limit);
const pick = (items) => items[below(items.length)];

async function outcomeOf(file) {
  try {
    const backup = await readBackup(file);
    for (const kind of RECORD_KINDS) await backup.eachBatch(kind, async () => {});
    return 'read';
  } catch (error) {
    if (error instanceof InvalidBackup) return error.reason;
    throw error;
  }
}

/** A sound file, in which `filler` takes the place of "@". */
function fileAround(changes, filler, times) {
  const [head, tail] = JSON.stringify({
    version: 2,
    exportedAt: '2027-01-06T00:00:00Z',
    profiles: [aProfile()],
    readings: [],
    medicines: [],
    doseEvents: [],
    ...changes,
  }).split('"@"');
  return longFile(head, filler, times, `0${tail}`);
}

const HUGE_FILES = {
  brackets: longFile('', '[', 86 * MB),
  'brackets in a list': fileAround({ readings: ['@'] }, '[', 86 * MB),
  'nested objects': longFile('', '{"a":', 20 * MB),
  'empty schedules': fileAround(
    { medicines: [{ ...aMedicine(), schedules: ['@'] }] },
    '{},',
    1_300_000,
  ),
  'endless tags': fileAround({ readings: [{ ...aReading(), tags: ['@'] }] }, '"a",', 20 * MB),
  'endless text': longFile('{"readings":["', 'a', 500 * MB),
  'endless fields': longFile('{', '"a":1,', 50 * MB),
  'endless lists': longFile('{', '"a":[],', 50 * MB),
  'empty readings': fileAround({ readings: ['@'] }, '{},', 1_900_000),
  'too many readings': fileAround({ readings: ['@'] }, '0,', 2_000_000),
  'too many profiles': fileAround({ profiles: ['@'] }, '{},', 200),
  'too much medicine': fileAround({ medicines: ['@'] }, `"${'a'.repeat(MB)}",`, 17),
  'too large': longFile('', ' ', 1100 * MB),
};

const SIGNS = ['[', ']', '{', '}', '"', '\\', ',', ':', '\0', 'null', '1e999', '"\\ud800"'];

function damaged() {
  const at = below(household.length);
  const [before, after] = [household.subarray(0, at), household.subarray(at + below(3))];
  const insert = pick([
    () => pick(SIGNS),
    () => pick(SIGNS).repeat(below(5000)),
    () => [below(256)],
    () => household.subarray(below(household.length)).subarray(0, below(400)),
  ])();
  return Buffer.concat(below(10) === 0 ? [before] : [before, Buffer.from(insert), after]);
}

function isJson(bytes) {
  try {
    JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
    return true;
  } catch {
    return false;
  }
}

async function main() {
  const huge = {};
  for (const [name, file] of Object.entries(HUGE_FILES)) {
    huge[name] = { outcome: await outcomeOf(file), megabytesRead: file.bytesRead / MB };
  }
  const fuzzed = [];
  while (fuzzed.length < 600) {
    const bytes = damaged();
    fuzzed.push({ outcome: await outcomeOf(fileOf(bytes)), isJson: isJson(bytes) });
  }
  console.log(JSON.stringify({ huge, fuzzed }));
}

void main();

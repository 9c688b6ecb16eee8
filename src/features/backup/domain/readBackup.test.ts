import { execFileSync } from 'node:child_process';

import fc from 'fast-check';

import { RECORD_KINDS } from '@/shared/records/record';
import { readBackupText } from '@test/backups';
import { travelTo } from '@test/clock';
import { aProfile, aReading } from '@test/logbooks';
import { aDoseEvent, aMedicine } from '@test/medicines';

import { InvalidBackup } from './backup';

const STAMP = '2026-06-03T10:00:00.000Z';
const reading = aReading({ type: 'bp', values: { sys: 135, dia: 85 }, takenAt: STAMP });
const dose = aDoseEvent(aMedicine(), { day: '2026-06-03' });
const sound = {
  version: 1,
  exportedAt: STAMP,
  profiles: [aProfile()],
  readings: [reading],
  medicines: [aMedicine()],
  doseEvents: [dose],
};
const fileWith = (changes) => JSON.stringify({ ...sound, ...changes });
const other = aProfile({ name: 'Other' });

async function recordsIn(text) {
  const backup = await readBackupText(text);
  const records = {};
  for (const kind of RECORD_KINDS) {
    records[kind] = [];
    await backup.eachBatch(kind, async (batch) => void records[kind].push(...batch));
  }
  return records;
}

it.each([
  ['', 'cut short'],
  [fileWith({}).slice(0, -1), 'cut short'],
  [fileWith({}).replace('}],"medicines', '},],"medicines'), 'cut short'],
  [fileWith({}).replace('}],"medicines', '}},"medicines'), 'cut short'],
  [
    Buffer.from(fileWith({ readings: [{ ...reading, note: 'Café' }] }), 'latin1'),
    'does not hold text',
  ],
  ['[]', 'another kind of file'],
  ['null', 'another kind of file'],
  [fileWith({ version: 3 }), 'versions 1 and 2 only'],
  [fileWith({ version: '1' }), 'The file has a fault in “version”. It must be a number'],
  [fileWith({ exportedAt: 'yesterday' }), '“exportedAt”. The date or time cannot be read.'],
  [fileWith({ readings: undefined }), '“readings”. The list is missing'],
  [fileWith({ readings: [null] }), 'Reading 1'],
  [
    fileWith({ readings: [{ ...reading, values: { sys: 'abc', dia: 85 } }] }),
    'Reading 1 has a fault in “values.sys”. Systolic must be a number',
  ],
  [fileWith({ readings: [{ ...reading, takenAt: '2026-02-30T08:00:00Z' }] }), '“takenAt”'],
  [fileWith({ readings: [reading, reading] }), 'Reading 2 has the same id'],
  [
    fileWith({ readings: [{ ...reading, profileId: other.id }] }),
    'a profile that is not in the file',
  ],
  [fileWith({ medicines: [] }), 'Dose 1 belongs to a medicine that is not in the file'],
  [
    fileWith({ profiles: [aProfile(), other], doseEvents: [{ ...dose, profileId: other.id }] }),
    'Dose 1 belongs to a medicine',
  ],
  [fileWith({ profiles: [], readings: [], medicines: [], doseEvents: [] }), 'no profile'],
])('refuses bad file %#, with the cause', (text, cause) =>
  expect(readBackupText(text)).rejects.toMatchObject({
    message: 'This file is not a valid backup',
    reason: expect.stringContaining(cause),
  }),
);

it('either reads or refuses a file with any one field changed', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom('profiles', 'readings', 'medicines', 'doseEvents'),
      fc.nat(),
      fc.jsonValue(),
      async (kind, position, value) => {
        const [record] = sound[kind];
        const keys = Object.keys(record);
        const text = fileWith({ [kind]: [{ ...record, [keys[position % keys.length]]: value }] });
        const outcome = await readBackupText(text).catch((error) => error);
        expect(outcome instanceof InvalidBackup || outcome.logbooks.length === 1).toBe(true);
      },
    ),
    { numRuns: 500 },
  ));

it('reads a file that has only the required fields', async () => {
  travelTo('Asia/Kolkata');
  const event = (id, day, status) => ({
    id,
    medicineId: 'm',
    scheduledAt: `2026-06-0${day}T02:30:00Z`,
    status,
  });
  const records = await recordsIn(
    fileWith({
      profiles: [
        {
          id: 'p',
          name: 'Asha',
          unitGlucose: 'mmol',
          unitWeight: 'kg',
          pinHash: 'x',
          createdAt: STAMP,
          updatedAt: STAMP,
        },
      ],
      readings: [
        {
          id: 'r',
          profileId: 'p',
          type: 'glucose',
          takenAt: '2026-03-05T00:15:00+05:30',
          values: { mgdl: 19.8 },
          updatedAt: STAMP,
        },
      ],
      medicines: [
        {
          id: 'm',
          profileId: 'p',
          name: 'Metformin',
          times: ['08:00'],
          days: [0, 1, 2, 3, 4, 5, 6],
          startDate: '2026-06-01',
          active: true,
          updatedAt: STAMP,
        },
      ],
      doseEvents: [
        event('a', 1, 'taken'),
        event('b', 2, 'missed'),
        event('c', 3, 'pending'),
        { ...event('d', 1, 'skipped'), actedAt: '2026-06-01T02:00:00Z' },
      ],
    }),
  );
  const [profile] = records.profiles;
  expect(profile).toMatchObject({ locked: false, targets: { sysMax: 120 } });
  expect(profile).not.toHaveProperty('pinHash');
  expect(records.readings).toMatchObject([
    { takenAt: '2026-03-05T00:15:00.000+05:30', tags: [], deleted: false },
  ]);
  const slotId = records.medicines[0].history[0].times[0].id;
  expect(records.doseEvents).toMatchObject([
    { profileId: 'p', day: '2026-06-01', slotId, status: 'taken' },
  ]);
});

it('passes over a deleted profile and the doses of a deleted medicine', async () => {
  const records = await recordsIn(
    fileWith({
      profiles: [aProfile(), { ...other, deleted: true }],
      readings: [{ ...reading, profileId: other.id }],
      medicines: [{ ...aMedicine(), deleted: true }],
    }),
  );
  expect(records).toMatchObject({ profiles: [aProfile()], readings: [], doseEvents: [] });
});

it('reads the same records however the JSON is laid out', () =>
  fc.assert(
    fc.asyncProperty(
      fc.string({ unit: fc.constantFrom(...'"\\[]{},: aच'), minLength: 1 }),
      fc.shuffledSubarray(Object.keys(sound), { minLength: Object.keys(sound).length }),
      fc.constantFrom('', '\t', '  '),
      fc.constantFrom('', '\ufeff'),
      fc.jsonValue({ maxDepth: 5 }),
      async (note, order, indent, mark, unknown) => {
        const file = { ...sound, readings: [{ ...reading, note, unknown }] };
        const fields = Object.fromEntries(order.map((key) => [key, file[key]]));
        const text = JSON.stringify({ unknown, ...fields }, null, indent).replace(/\n/g, '\r\n');
        expect(await recordsIn(mark + text)).toEqual({
          ...(await recordsIn(fileWith({}))),
          readings: [{ ...reading, note }],
        });
      },
    ),
  ));

it('refuses huge and damaged files early and clearly, under a 256 MB heap', () => {
  const flags = ['--max-old-space-size=256', '--import=tsx', 'test/fuzzBackupReader.ts'];
  const { huge, fuzzed } = JSON.parse(execFileSync(process.execPath, flags, { encoding: 'utf8' }));
  const causes = {
    brackets: 'nested more than 20 deep',
    'brackets in a list': 'nested more than 20 deep',
    'nested objects': 'nested more than 20 deep',
    'empty schedules': '“schedules”. The list can hold at most',
    'endless tags': 'One record can take at most 4 MB',
    'endless text': 'One record can take at most 4 MB',
    'endless fields': 'another kind of file',
    'endless lists': 'another kind of file',
    'empty readings': 'Reading 1',
    'too many readings': 'at most 2 million records',
    'too many profiles': 'at most 200 profiles',
    'too much medicine': 'at most 16 MB',
    'too large': 'at most 1 GB',
  };
  expect(Object.keys(huge)).toEqual(Object.keys(causes));
  for (const [name, { outcome, megabytesRead }] of Object.entries(huge)) {
    expect(outcome).toContain(causes[name]);
    expect(megabytesRead).toBeLessThan(18);
  }
  const read = fuzzed.filter(({ outcome }) => outcome === 'read');
  expect(read.length).toBeGreaterThan(10);
  expect(read.every(({ isJson }) => isJson)).toBe(true);
  for (const { outcome, isJson } of fuzzed) {
    expect(outcome).toMatch(/^(read|[A-Z].{10,300}\.)$/);
    expect(outcome).not.toMatch(/Invalid|expected|Too (big|small)/);
    if (isJson) expect(outcome).not.toContain('cut short');
  }
});

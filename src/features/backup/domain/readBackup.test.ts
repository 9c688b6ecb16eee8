import fc from 'fast-check';

import { travelTo } from '@test/clock';
import { aProfile, aReading } from '@test/logbooks';
import { aDoseEvent, aMedicine } from '@test/medicines';

import { InvalidBackup } from './backup';
import { readBackup } from './readBackup';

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

it.each([
  ['', 'not JSON'],
  [fileWith({}).slice(0, -1), 'not JSON'],
  ['[]', 'File: Expected a version and four lists'],
  ['null', 'File: Expected a version and four lists'],
  [fileWith({ version: 3 }), 'versions 1 and 2 only'],
  [fileWith({ version: '1' }), 'File, version: It must be a number'],
  [fileWith({ exportedAt: 'yesterday' }), 'File, exportedAt'],
  [fileWith({ readings: undefined }), 'File, readings: The list is missing'],
  [fileWith({ readings: [null] }), 'Reading 1'],
  [
    fileWith({ readings: [{ ...reading, values: { sys: 'abc', dia: 85 } }] }),
    'Reading 1, values.sys: Systolic must be a number',
  ],
  [fileWith({ readings: [{ ...reading, takenAt: '2026-02-30T08:00:00Z' }] }), 'Reading 1, takenAt'],
  [fileWith({ readings: [reading, reading] }), 'Reading 2: Its id is used twice'],
  [fileWith({ readings: [{ ...reading, profileId: other.id }] }), 'Its profile is not in the file'],
  [fileWith({ medicines: [] }), 'Dose 1: Its medicine is not in the file'],
  [
    fileWith({ profiles: [aProfile(), other], doseEvents: [{ ...dose, profileId: other.id }] }),
    'Dose 1: Its medicine',
  ],
  [fileWith({ profiles: [], readings: [], medicines: [], doseEvents: [] }), 'no profile'],
])('refuses bad file %#, with the cause', (text, cause) =>
  expect(readBackup(text)).rejects.toMatchObject({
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
        const outcome = await readBackup(text).catch((error) => error);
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
  const { logbooks } = await readBackup(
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
      doseEvents: [event('a', 1, 'taken'), event('b', 2, 'missed'), event('c', 3, 'pending')],
    }),
  );
  const [{ profile, records }] = logbooks;
  expect(profile).toMatchObject({ locked: false, targets: { sysMax: 120 } });
  expect(profile).not.toHaveProperty('pinHash');
  expect(records.readings).toMatchObject([
    { takenAt: '2026-03-05T00:15:00.000+05:30', tags: [], deleted: false },
  ]);
  const slotId = records.medicines[0].schedules[0].slots[0].id;
  expect(records.doseEvents).toMatchObject([
    { profileId: 'p', day: '2026-06-01', slotId, status: 'taken' },
  ]);
});

it('passes over a deleted profile and the doses of a deleted medicine', async () => {
  const { logbooks } = await readBackup(
    fileWith({
      profiles: [aProfile(), { ...other, deleted: true }],
      readings: [{ ...reading, profileId: other.id }],
      medicines: [{ ...aMedicine(), deleted: true }],
    }),
  );
  expect(logbooks).toMatchObject([{ records: { readings: [], doseEvents: [] } }]);
});

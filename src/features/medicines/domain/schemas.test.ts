import { travelTo } from '@test/clock';
import { aDoseEvent, aMedicine } from '@test/medicines';

import { adoptDoseEvent, plainDoseEventSchema, storedDoseEventSchema } from './doseEventSchema';
import { storedMedicineSchema } from './medicineSchema';
import { planOn, timelineOf } from './schedule';

const { history: _history, deleted: _deleted, ...plainMedicine } = aMedicine();
const slotsOn = (history, day) =>
  planOn(timelineOf(history), day).doses.map(({ slotId, time }) => ({ id: slotId, time }));

test('a medicine without a history has its plain fields as the one schedule', () => {
  const { history } = storedMedicineSchema.parse({ ...plainMedicine, endDate: null });
  expect(slotsOn(history, '2020-01-01')).toEqual([{ id: '08:00', time: '08:00' }]);
  expect(slotsOn(history, '2019-12-31')).toEqual([]);
});

test('plain fields that differ from the history apply from the record’s stamp', () => {
  const edited = { ...aMedicine(), times: ['09:00'], updatedAt: '2026-06-10T12:00:00Z' };
  const { history } = storedMedicineSchema.parse(edited);
  expect(slotsOn(history, '2026-06-09')).toEqual([{ id: '08:00', time: '08:00' }]);
  expect(slotsOn(history, '2026-06-11')).toEqual([{ id: '08:00', time: '09:00' }]);
});

test.each([
  { times: ['8:00'] },
  { times: ['08:00:00'] },
  { days: [7] },
  { startDate: '2026-02-30' },
  { name: ' ' },
  { history: [{ id: 'a', from: '2026-01-01T00:00:00Z', serial: 0 }] },
  { history: [{ id: 'a', from: 'today', serial: 0, state: 'paused' }] },
  {
    history: [
      {
        id: 'a',
        from: '2026-01-01T00:00:00Z',
        serial: 0,
        dosing: { days: [], slotIds: [], everyDays: 0 },
      },
    ],
  },
  { schedules: [{ from: '2026-01-01T00:00' }] },
])('a medicine with %j is refused', (fields) => {
  expect(storedMedicineSchema.safeParse({ ...plainMedicine, ...fields }).success).toBe(false);
});

test('a deletion marker keeps no name', () => {
  const { id, profileId, updatedAt } = plainMedicine;
  const marker = storedMedicineSchema.parse({ ...plainMedicine, deleted: true });
  expect(marker).toEqual({ id, profileId, updatedAt, deleted: true });
});

test('only answers are stored', () => {
  const event = aDoseEvent();
  expect(storedDoseEventSchema.parse(event)).toEqual(event);
  expect(storedDoseEventSchema.safeParse({ ...event, status: 'missed' }).success).toBe(false);
});

describe('a plain dose event', () => {
  const medicine = aMedicine({ times: ['02:00'] });
  const adopt = (scheduledAt, status = 'taken') =>
    adoptDoseEvent(
      plainDoseEventSchema.parse({ id: 'theirs', medicineId: medicine.id, scheduledAt, status }),
      medicine,
    );

  test.each([
    ['Asia/Kolkata', '2026-06-09T20:30:00Z'],
    ['Europe/London', '2026-06-10T02:00:00+05:30'],
    ['Asia/Kolkata', '2026-06-10T02:00:00Z'],
  ])('read in %s as %s answers its scheduled dose', (zone, scheduledAt) => {
    travelTo(zone);
    const event = adopt(scheduledAt);
    expect(event.id).toBe(aDoseEvent(medicine, { day: '2026-06-10' }).id);
    expect(storedDoseEventSchema.parse(event)).toEqual(event);
  });

  test('at an unscheduled time is kept as a dose of its own', () => {
    expect(adopt('2026-06-10T13:15:00Z')).toMatchObject({ day: '2026-06-10', slotId: '13:15' });
  });

  test.each(['pending', 'missed'])('that is %s is not stored', (status) => {
    expect(adopt('2026-06-10T02:00:00Z', status)).toBeUndefined();
  });
});

import { aDoseEvent, aMedicine } from '@test/medicines';
import fc from 'fast-check';

import { addDays } from '@/shared/utils/days';

import { adherenceOf } from './adherence';
import { dosesBetween } from './dose';
import { EVERY_DAY } from './medicine';
import { storedMedicineSchema } from './medicineSchema';
import { reschedule, slotsOn } from './schedule';

const DAY = '2026-06-10';
const COURSE = { days: EVERY_DAY, startDate: DAY, active: true };

const time = fc.constantFrom('00:00', '06:30', '08:00', '12:00', '20:00', '23:59');
const edits = fc.array(
  fc.record({
    from: fc.tuple(fc.nat(2), time).map(([offset, at]) => `${addDays(DAY, offset)}T${at}`),
    rows: fc.array(fc.record({ time, keepsSlot: fc.boolean() }), { minLength: 1, maxLength: 4 }),
    days: fc.subarray(EVERY_DAY, { minLength: 5 }),
    active: fc.constantFrom(true, true, false),
  }),
  { minLength: 1, maxLength: 6 },
);

function apply(history, { from, rows, days, active }) {
  const wanted = rows.map((row, index) => ({
    time: row.time,
    id: row.keepsSlot ? history.at(-1)?.slots[index]?.id : undefined,
  }));
  return reschedule(history, { ...COURSE, days, active }, wanted, from);
}

test('after any edits each time has a slot of its own, and the record reads back unchanged', () => {
  fc.assert(
    fc.property(edits, (list) => {
      let medicine = { ...aMedicine(), schedules: [] };
      for (const edit of list) {
        medicine = { ...medicine, ...apply(medicine.schedules, edit) };
        const { slots } = medicine.schedules.at(-1);
        expect(medicine.times).toEqual([...new Set(edit.rows.map((row) => row.time))].sort());
        expect(new Set(slots.map(({ id }) => id)).size).toBe(slots.length);
        expect(slotsOn(medicine.schedules, addDays(DAY, 7)).length).toBe(
          edit.active && edit.days.includes(3) ? slots.length : 0,
        );
      }
      expect(storedMedicineSchema.parse(JSON.parse(JSON.stringify(medicine)))).toEqual(medicine);
    }),
  );
});

test('an edit never adds a dose in the past, and never removes one from it', () => {
  fc.assert(
    fc.property(edits, (list) => {
      let history = [];
      for (const edit of list.sort((a, b) => a.from.localeCompare(b.from))) {
        const { schedules } = apply(history, edit);
        for (const day of [0, 1, 2].map((offset) => addDays(DAY, offset))) {
          const [before, after] = [slotsOn(history, day), slotsOn(schedules, day)];
          const past = (slot) => `${day}T${slot.time}` < edit.from;
          expect(before).toEqual(expect.arrayContaining(after.filter(past)));
          const ids = after.map(({ id }) => id);
          expect(ids).toEqual(expect.arrayContaining(before.filter(past).map(({ id }) => id)));
          expect(new Set(ids).size).toBe(ids.length);
        }
        history = schedules;
      }
    }),
  );
});

test('a time that is moved onto another keeps the one that stood there', () => {
  const { schedules } = aMedicine({ times: ['08:00', '20:00'] });
  const both = schedules[0].slots.map(({ id }) => ({ id, time: '20:00' }));
  expect(reschedule(schedules, COURSE, both, `${DAY}T09:00`).schedules.at(-1).slots).toEqual([
    { id: '20:00', time: '20:00' },
  ]);
});

test('a time that is removed and later added again is the same dose', () => {
  let { schedules } = aMedicine({ times: ['08:00', '20:00'] });
  for (const times of [['09:00', '20:00'], ['20:00'], ['09:00', '20:00']]) {
    const wanted = times.map((each) => ({ time: each }));
    ({ schedules } = reschedule(schedules, COURSE, wanted, `${DAY}T08:30`));
  }
  expect(slotsOn(schedules, DAY)).toContainEqual({ id: '08:00', time: '09:00' });
});

test.each([
  [299, 99],
  [1, 1],
  [200, 67],
])('%i of 300 doses taken is %i%%, never a false 0 or 100', (taken, percent) => {
  const medicine = aMedicine();
  const events = Array.from({ length: taken }, (_, index) =>
    aDoseEvent(medicine, { day: addDays(DAY, index) }),
  );
  const doses = dosesBetween([medicine], events, { from: DAY, to: addDays(DAY, 299) });
  expect(adherenceOf(doses, Date.parse('2030-01-01'))).toMatchObject({ total: 300, percent });
});

import fc from 'fast-check';

import { mergeParts } from '@/shared/records/parts';
import { addDays } from '@/shared/utils/days';

import { dosesBetween } from './dosesBetween';
import { EVERY_DAY } from './medicine';
import { MEDICINE_PARTS } from './medicineParts';
import { medicineSchema } from './medicineSchema';
import { schedulesAsVersion1 } from './version1Schedules';

const DAY = '2026-06-10';

/** How release 1.0.0 worked out a day. */
function releasedSlotsOn(schedules, day) {
  const slotsDue = ({ active, days, startDate, endDate = day, slots }) =>
    active && day >= startDate && day <= endDate && days.includes(new Date(day).getUTCDay())
      ? slots
      : [];
  const opening = schedules.findLastIndex(({ from }) => from.slice(0, 10) < day);
  let slots = schedules[opening] ? slotsDue(schedules[opening]) : [];
  for (const schedule of schedules.slice(opening + 1)) {
    if (schedule.from.slice(0, 10) !== day) continue;
    const ahead = ({ time }) => time >= schedule.from.slice(11);
    const wanted = slotsDue(schedule);
    const unchanged = slots.filter(
      (slot) => !ahead(wanted.find(({ id }) => id === slot.id) ?? slot),
    );
    const repeats = (slot) =>
      !slots.some(({ id }) => id === slot.id) && unchanged.some(({ time }) => time === slot.time);
    slots = [...unchanged, ...wanted.filter((slot) => ahead(slot) && !repeats(slot))];
  }
  return slots;
}

const TIMES = ['00:00', '08:00', '12:00', '20:00', '23:59'];
// The moments are in any order, as a wrong clock or a flight could leave them.
const lists = fc.array(
  fc.record({
    from: fc
      .tuple(fc.nat(3), fc.constantFrom(...TIMES))
      .map(([offset, at]) => `${addDays(DAY, offset)}T${at}`),
    slots: fc
      .tuple(fc.subarray(TIMES, { minLength: 1 }), fc.shuffledSubarray(TIMES, { minLength: 5 }))
      .map(([times, ids]) => times.map((time, index) => ({ id: ids[index], time }))),
    days: fc.subarray(EVERY_DAY, { minLength: 5 }),
    startDate: fc.constantFrom(DAY, addDays(DAY, 1)),
    endDate: fc.constantFrom(undefined, addDays(DAY, 2)),
    active: fc.constantFrom(true, true, false),
  }),
  { minLength: 1, maxLength: 6 },
);

function upgraded(schedules, fields = {}) {
  const { slots, from: _, ...course } = schedules.at(-1);
  const times = slots.map(({ time }) => time);
  const updatedAt = '2026-06-20T00:00:00Z';
  return medicineSchema.parse({
    id: 'm',
    profileId: 'p',
    name: 'M',
    strength: '5 mg',
    times,
    ...course,
    schedules,
    updatedAt,
    ...fields,
  });
}

test('every day of a version 1 history keeps its doses and their slots', () => {
  fc.assert(
    fc.property(lists, (schedules) => {
      const medicine = upgraded(schedules);
      for (const day of [-1, 0, 1, 2, 3, 4].map((offset) => addDays(DAY, offset))) {
        const doses = dosesBetween([medicine], [], { from: day, to: day });
        expect(doses.map(({ slotId, time }) => `${slotId} ${time}`).sort()).toEqual(
          releasedSlotsOn(schedules, day)
            .map(({ id, time }) => `${id} ${time}`)
            .sort(),
        );
      }
    }),
  );
});

test('a version 1 app gets back the schedules that it sent', () => {
  fc.assert(
    fc.property(lists, (schedules) => {
      expect(schedulesAsVersion1(upgraded(schedules).history)).toEqual(schedules);
    }),
  );
});

test('two version 1 apps keep one’s stop and the other’s later strength, and nothing piles up', () => {
  const slots = [{ id: '08:00', time: '08:00' }];
  const first = { from: `${DAY}T07:00`, slots, days: EVERY_DAY, startDate: DAY, active: true };
  const stopped = upgraded([
    first,
    { ...first, from: `${DAY}T09:00`, endDate: DAY, active: false },
  ]);
  const stronger = upgraded([first], { strength: '10 mg', updatedAt: '2026-06-21T00:00:00Z' });
  const joined = mergeParts(MEDICINE_PARTS, stopped, stronger);
  expect(joined).toMatchObject({ strength: '10 mg', active: false });
  const sentBack = upgraded(schedulesAsVersion1(joined.history), {
    strength: '10 mg',
    updatedAt: '2026-06-22T00:00:00Z',
  });
  expect(mergeParts(MEDICINE_PARTS, joined, sentBack).history).toHaveLength(2);
});

import fc from 'fast-check';

import { DAY_MS, HOUR_MS } from '@/shared/utils/days';

import { planReminders } from './plan';

const now = Date.parse('2026-06-10T08:00:00Z');
const MOMENT = { now, horizon: now + 61 * DAY_MS };
const IOS = { slots: 60, days: 60, doseDays: 10 };

const aReminder = (purpose, at, id = `${purpose}/${at}`) => ({
  id,
  purpose,
  at,
  until: at + 2 * HOUR_MS,
  body: '',
  subject: { kind: 'doses', profileId: 'asha' },
});

/** So many doses and measurements a day for 70 days, each dose with its second ring. */
const wantedBy = (doseHours, testHours) =>
  Array.from({ length: 70 }, (_, day) => now + day * DAY_MS).flatMap((start) => [
    ...doseHours.map((hour) => aReminder('dose', start + hour * HOUR_MS)),
    ...doseHours.map((hour) => aReminder('secondRing', start + (hour + 0.5) * HOUR_MS)),
    ...testHours.map((hour) => aReminder('measurement', start + hour * HOUR_MS)),
  ]);

const hours = fc.uniqueArray(fc.integer({ min: 1, max: 23 }), { maxLength: 10 });
const capacities = fc.constantFrom(IOS, { slots: 450, days: 60, doseDays: 60 });

test('the slots go to 7 days of doses, 7 of measurements, 48 hours of second rings, then later days', () => {
  fc.assert(
    fc.property(hours, hours, capacities, (doseHours, testHours, capacity) => {
      const wanted = wantedBy(doseHours, testHours);
      const planned = new Set(
        planReminders(wanted, MOMENT, capacity).reminders.map(({ id }) => id),
      );
      expect(planned.size).toBeLessThanOrEqual(capacity.slots);

      const within = (purpose, days) =>
        wanted.filter((each) => each.purpose === purpose && each.at <= now + days * DAY_MS);
      const tiers = [within('dose', 7), within('measurement', 7), within('secondRing', 2)];
      const inOrder = tiers.flatMap((tier) => tier.sort((a, b) => a.at - b.at));
      const firstLeftOut = inOrder.findIndex(({ id }) => !planned.has(id));
      if (firstLeftOut < 0) return;
      expect(wanted.filter(({ id }) => planned.has(id))).toHaveLength(firstLeftOut);
      expect(planned.size).toBeGreaterThan(capacity.slots - 3);
    }),
  );
});

test('no dose is left out before the notices, none is planned after them, and they keep coming', () => {
  fc.assert(
    fc.property(hours, hours, capacities, (doseHours, testHours, capacity) => {
      fc.pre(doseHours.length + testHours.length > 0);
      const wanted = wantedBy(doseHours, testHours);
      const { reminders, endsAt } = planReminders(wanted, MOMENT, capacity);
      const planned = new Set(reminders.map(({ id }) => id));
      const [first, ...repeating] = reminders.filter(({ purpose }) => purpose === 'notice');
      expect(first.at).toBe(endsAt);
      for (const { id, purpose, at } of wanted) {
        if (purpose === 'dose' && at < endsAt && !planned.has(id))
          throw new Error(`${id} is silent`);
        if (at > endsAt && planned.has(id)) throw new Error(`${id} comes after the notice`);
      }
      const waits = repeating.map(({ everyDays }) => everyDays * DAY_MS);
      expect(now + waits[0]).toBeGreaterThan(endsAt);
      expect(now + waits[0]).toBeLessThanOrEqual(endsAt + 2 * DAY_MS);
      expect(2 * waits[0] - waits.at(-1)).toBeLessThanOrEqual(4 * DAY_MS);
    }),
  );
});

test('a timer gets a slot however many doses there are', () => {
  const timer = aReminder('timer', now + 2 * HOUR_MS);
  const wanted = wantedBy([1, 2, 3, 4, 5, 6, 7, 8, 9, 10], []);
  expect(planReminders([...wanted, timer], MOMENT, IOS).reminders).toContain(timer);
});

test('the last measurement that fits says that it is the last', () => {
  const { reminders } = planReminders(wantedBy([1, 5, 9, 13], [2, 6, 10, 14]), MOMENT, IOS);
  const measurements = reminders.filter(({ purpose }) => purpose === 'measurement');
  expect(measurements.filter(({ body }) => body.includes('last reminder'))).toEqual([
    measurements.at(-1),
  ]);
});

test('one that has rung stays until its time is over, and takes no slot', () => {
  const [over, showing] = [3, 1].map((ago) => aReminder('dose', now - ago * HOUR_MS));
  expect(planReminders([over, showing], MOMENT, { ...IOS, slots: 0 }).reminders).toEqual([showing]);
});

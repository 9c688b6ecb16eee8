import fc from 'fast-check';

import { DAY_MS, HOUR_MS } from '@/shared/utils/days';

import { planReminders } from './plan';

const NOW = Date.parse('2026-06-10T08:00:00Z');

test('the plan is the soonest that fit, and a notice rings for the first one left out', () => {
  const hours = fc.array(fc.integer({ min: -48, max: 300 }), { maxLength: 100, size: 'max' });
  fc.assert(
    fc.property(hours, fc.integer({ min: 2, max: 60 }), (offsets, limit) => {
      const wanted = offsets.map((offset, index) => ({
        id: String(index),
        at: NOW + offset * HOUR_MS,
        subject: { kind: 'doses' },
      }));
      const ahead = planReminders(wanted, NOW, limit).filter(({ at }) => at > NOW);
      const future = wanted.filter(({ at }) => at > NOW).sort((a, b) => a.at - b.at);
      const fitting = Math.min(limit - 1, future.filter(({ at }) => at <= NOW + 7 * DAY_MS).length);
      expect(ahead.map(({ at }) => at)).toEqual(future.slice(0, fitting + 1).map(({ at }) => at));
      expect(ahead.findIndex(({ subject }) => subject.kind === 'notice')).toBe(
        future.length > fitting ? fitting : -1,
      );
    }),
  );
});

import { setNow } from '@test/clock';
import { testLogbook } from '@test/database';
import { aProfile, aReading, daysAgo } from '@test/logbooks';
import { aDoseEvent, aMedicine, withMedicines } from '@test/medicines';
import { isDue } from '@/features/medicines/domain/dose';

import { loadHome } from './loadHome';

test('after midnight, last night’s dose is still due, and so is the night before’s that was snoozed', async () => {
  setNow('2026-05-06T00:10:00Z');
  const medicine = aMedicine({ times: ['23:30'] });
  const snoozed = aDoseEvent(medicine, {
    day: '2026-05-04',
    status: 'snoozed',
    actedAt: '2026-05-05T23:58:00.000Z',
    snoozeUntil: '2026-05-06T00:08:00.000Z',
  });
  const { db } = await testLogbook({
    also: withMedicines({ medicines: [medicine], doseEvents: [snoozed] }),
  });

  const { tasks } = await loadHome(db, aProfile(), '2026-05-06');

  const due = tasks.doses.filter((dose) => isDue(dose, Date.now()));
  expect(due.map(({ day }) => day).sort()).toEqual(['2026-05-04', '2026-05-05']);
});

test('a tile’s week has only the latest reading’s context, and HI counts but has no number', async () => {
  setNow('2026-05-06T12:00:00Z');
  const sugar = (days, values, context = 'fasting') =>
    aReading({ takenAt: daysAgo(days), values, context });
  const readings = [
    sugar(7, { mgdl: 300 }),
    sugar(6, { mgdl: 90 }),
    sugar(6, { mgdl: 110 }),
    sugar(3, { offScale: 'HI' }),
    sugar(2, { mgdl: 200 }, 'afterMeal'),
    sugar(0, { mgdl: 130 }),
  ];
  const { db, profile } = await testLogbook({ readings });

  const [{ week, trend }] = (await loadHome(db, profile, '2026-05-06')).tiles;

  expect(week).toMatchObject({
    count: 4,
    offScale: { HI: 1, LO: 0 },
    numbers: { average: { amount: 110 }, lowest: { amount: 90 } },
  });
  expect(trend.map((day) => day && day.amount)).toEqual([100, null, null, null, null, null, 130]);
});

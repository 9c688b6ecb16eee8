import { setNow } from '@test/clock';
import { testLogbook } from '@test/database';
import { aProfile } from '@test/logbooks';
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

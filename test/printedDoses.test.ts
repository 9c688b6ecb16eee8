import { doctorPageHtml } from '@/features/reports/application/doctorPage';

import { testLogbook } from './database';
import { aReading } from './logbooks';
import { clockShows, day, personUsing } from './medicineDays';

test('the doctor’s page gives past doses the strength and amount of their own days', async () => {
  const { db, profile } = await testLogbook({
    readings: [aReading({ takenAt: `${day(0)}T07:00:00Z` })],
  });
  const person = personUsing(db);
  clockShows('07:00');
  const medicine = await person.add({ strength: '500 mg', amount: '2 tablets' });
  clockShows('15:00', 1);
  await person.edit(medicine, { strength: '1000 mg', amount: '1 tablet' });
  clockShows('15:00', 3);
  async function printedUntil(last) {
    const html = await doctorPageHtml(
      db,
      profile,
      { from: day(0), to: day(last) },
      { includeNotes: true },
    );
    return html.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');
  }
  expect(await printedUntil(3)).toMatch(
    /Metformin 500 mg · 2 tablets · 10 Jun – 11 Jun.*Metformin 1000 mg · 1 tablet · 12 Jun – 13 Jun/,
  );
  expect(await printedUntil(1)).toContain('Metformin 500 mg · 2 tablets');
  expect(await printedUntil(1)).not.toContain('Metformin 1000 mg');
});

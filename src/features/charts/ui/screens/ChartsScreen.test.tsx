import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setNow } from '@test/clock';
import { testLogbook } from '@test/database';
import { aReading, daysAgo } from '@test/logbooks';
import { renderScreen } from '@test/renderScreen';
import { notePdfMade } from '@/features/readings/application/lastPdf';

import { ChartsScreen } from './ChartsScreen';

async function openCharts() {
  setNow('2026-03-10T12:00:00Z');
  const sugar = (days, mgdl, note) =>
    aReading({
      takenAt: daysAgo(days),
      values: { mgdl },
      context: 'fasting',
      note,
      tags: note ? ['ate out'] : [],
    });
  const readings = [
    sugar(6, 90),
    sugar(3, 180, 'Festival sweets'),
    sugar(3, 80, 'Tested again'),
    sugar(0, 95),
  ];
  const logbook = await testLogbook({ readings });
  await notePdfMade(logbook.db, logbook.profile.id, '2026-03-06');
  renderScreen(<ChartsScreen />, logbook);
  await screen.findByLabelText('In target: 3 of 4');
}

test('on a phone, a touch on a drawn dot picks that reading', async () => {
  await openCharts();
  fireEvent(screen.getByTestId('chart'), 'layout', { nativeEvent: { layout: { width: 340 } } });
  for (const [look, index, note] of [
    ['above', 0, 'Festival sweets'],
    ['within', 1, 'Tested again'],
  ]) {
    const dots = [...screen.getByTestId(`${look}-shapes`).props.d.matchAll(/M(\S+) ([\d.]+)/g)];
    const [, locationX, locationY] = dots[index].map(Number);
    fireEvent.press(screen.getByLabelText('Read Fasting point by point'), {
      nativeEvent: { locationX, locationY },
    });
    expect(await screen.findByText(note)).toBeTruthy();
  }
  expect(screen.getByText('ate out')).toBeTruthy();
});

test('on a phone, the logbook names each reading and each empty cell', async () => {
  await openCharts();
  fireEvent.press(screen.getByLabelText('Logbook'));
  await screen.findByLabelText(
    /^Fasting, Sat 7 Mar: 180↑ 08:00 •, 80 08:00 •. High, above target, has a note or tag/,
  );
  await waitFor(() => expect(screen.getAllByLabelText(/^Add: Fasting/)).toHaveLength(4));

  fireEvent.press(screen.getByLabelText(/^Fasting, Sat 7 Mar/));
  expect(await screen.findByText('Festival sweets')).toBeTruthy();
  expect(screen.getAllByText('ate out')).toHaveLength(2);
});

test('a tap on the dates gives 90 days, and the arrows then step by 90', async () => {
  await openCharts();
  fireEvent.press(screen.getByLabelText('4 Mar – 10 Mar. Change the dates'));
  fireEvent.press(await screen.findByLabelText('Last 90 days'));
  await screen.findByText('90 days · 11 Dec – 10 Mar');
  fireEvent.press(screen.getByLabelText('Previous 90 days'));
  expect(await screen.findByText('90 days · 12 Sep – 10 Dec 2025')).toBeTruthy();
});

test('the dates can run from the last PDF', async () => {
  await openCharts();
  fireEvent.press(screen.getByLabelText(/Change the dates$/));
  fireEvent.press(await screen.findByLabelText('Since the last PDF'));
  await screen.findByLabelText('In target: 2 of 3');
  expect(screen.getByText('5 days · 6 Mar – 10 Mar')).toBeTruthy();
});

test('a list of laboratory results says how many it leaves out', async () => {
  setNow('2026-03-10T23:00:00Z');
  const readings = Array.from({ length: 14 }, (_, index) =>
    aReading({
      type: 'hba1c',
      takenAt: daysAgo(1, `08:${10 + index}`),
      values: { percent: 7 },
      note: `Result ${index + 1}`,
    }),
  );
  renderScreen(<ChartsScreen />, await testLogbook({ readings }));
  await screen.findByText('History has 2 earlier results from these dates.');
  expect(screen.getAllByText(/^Result \d+$/)).toHaveLength(12);
  expect(screen.queryByText('Result 2')).toBeNull();
});

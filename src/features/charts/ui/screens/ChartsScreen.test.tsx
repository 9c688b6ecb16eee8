import { fireEvent, screen } from '@testing-library/react-native';

import { setNow } from '@test/clock';
import { testLogbook } from '@test/database';
import { aReading, daysAgo } from '@test/logbooks';
import { renderScreen } from '@test/renderScreen';

import { ChartsScreen } from './ChartsScreen';

async function openCharts() {
  setNow('2026-03-10T12:00:00Z');
  const sugar = (days, mgdl, note) =>
    aReading({ takenAt: daysAgo(days), values: { mgdl }, context: 'fasting', note });
  const readings = [
    sugar(6, 90),
    sugar(3, 180, 'Festival sweets'),
    sugar(3, 80, 'Tested again'),
    sugar(0, 95),
  ];
  renderScreen(<ChartsScreen />, await testLogbook({ readings }));
  await screen.findByLabelText('Readings: 4');
}

test('on a phone, a touch on a drawn dot picks that reading', async () => {
  await openCharts();
  fireEvent(screen.getByTestId('plot'), 'layout', { nativeEvent: { layout: { width: 340 } } });
  for (const [index, note] of [
    [1, 'Festival sweets'],
    [2, 'Tested again'],
  ]) {
    const { cx, cy } = screen.getAllByTestId('chart-dot')[index].props;
    fireEvent.press(screen.getByTestId('plot-taps'), {
      nativeEvent: { locationX: cx, locationY: cy },
    });
    expect(screen.getByText(note)).toBeTruthy();
  }
});

test('on a phone, the logbook names each reading and each empty cell', async () => {
  await openCharts();
  fireEvent.press(screen.getByLabelText('Logbook'));
  await screen.findByLabelText(
    'Fasting, Sat 7 Mar, 08:00: 180 mg/dL, High, above your target, has a note',
  );
  expect(screen.getAllByLabelText(/^Add: Fasting/)).toHaveLength(4);
});

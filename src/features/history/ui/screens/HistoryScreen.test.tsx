import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { setNow } from '@test/clock';
import { testLogbook } from '@test/database';
import { aReading, daysAgo } from '@test/logbooks';
import { renderScreen } from '@test/renderScreen';
import { readingTable } from '@/features/readings/infrastructure/readingTable';
import { listTags } from '@/features/readings/infrastructure/tagQueries';
import { handFilterTo } from '@/features/readings/ui/filter/handedFilter';
import { commit } from '@/shared/db/commit';
import { hideMessage, SnackbarHost } from '@/shared/ui/snackbar';

import { HistoryScreen } from './HistoryScreen';

// Nothing has a size here, so the list is told one.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(900),
    measureFirstChildLayout: sized(0),
    measureItemLayout: sized(100),
  };
});

// The list and its queries update once more in the frame after they draw.
const settle = () =>
  act(() => new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn))));

async function find(text) {
  const found = await screen.findByText(text);
  await settle();
  return found;
}

async function press(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await settle();
}

const twoReadings = () =>
  testLogbook({
    readings: [
      aReading({ values: { mgdl: 101 }, takenAt: daysAgo(1), tags: ['walk'] }),
      aReading({ values: { mgdl: 102 }, takenAt: daysAgo(2) }),
    ],
  });

async function startSelecting() {
  const logbook = await twoReadings();
  renderScreen(<HistoryScreen />, logbook);
  fireEvent(await find(/^102/), 'longPress');
  await find('1 selected');
  return logbook;
}

afterEach(() => {
  act(hideMessage);
  jest.restoreAllMocks();
});

test('Android’s Back ends the selection and stays on History', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await startSelecting();
  act(() => expect(listen.mock.lastCall[1]()).toBe(true));
  expect(screen.getByLabelText('Search notes and tags')).toBeTruthy();
});

test('a failed change is shown and keeps the selection for another try', async () => {
  const { file } = await startSelecting();
  await file.execAsync(`create trigger failing before update on readings
    begin select raise(abort, 'database or disk is full'); end`);
  await press('Add tag');
  await press('festival');
  await find(/storage is full/);

  await file.execAsync('drop trigger failing');
  await press('festival');
  expect(await find('Added “festival” to 1 reading')).toBeTruthy();
});

test('a change that ends after the profile has closed names no tag', async () => {
  const { db, profile } = await startSelecting();
  await press('Add tag');
  fireEvent.press(screen.getByRole('button', { name: 'festival' }));
  screen.unmount();
  render(<SnackbarHost />);
  await act(async () => expect(await listTags(db, profile.id)).toHaveLength(2));
  expect(screen.queryByText(/festival/)).toBeNull();
});

test('a filter from another screen applies once, and only to its own profile', async () => {
  const logbook = await twoReadings();
  const filter = { tags: { match: 'any', names: ['walk'] } };
  handFilterTo('History', logbook.profile.id, filter);
  const first = renderScreen(<HistoryScreen />, logbook);
  await find('Tagged “walk”');
  expect(screen.queryByText(/^102/)).toBeNull();
  first.unmount();

  renderScreen(<HistoryScreen />, logbook);
  act(() => handFilterTo('History', 'another', filter));
  await find(/^102/);
  expect(screen.getByRole('button', { name: 'Tags: Any tag' })).toBeTruthy();
});

test('“Last 7 days” moves on at midnight', async () => {
  setNow('2027-01-06T23:58:00Z');
  const logbook = await testLogbook({
    readings: [aReading({ values: { mgdl: 101 }, takenAt: daysAgo(6) })],
  });
  renderScreen(<HistoryScreen />, logbook);
  await press('Dates: All dates');
  fireEvent.press(screen.getByRole('radio', { name: 'Last 7 days' }));
  await press('Done');
  await find(/^101/);

  setNow('2027-01-07T00:01:00Z');
  const reading = aReading({ values: { mgdl: 102 } });
  await act(() => commit(logbook.db, (trx) => readingTable.put(trx, [reading])));
  await find(/^102/);
  expect(screen.queryByText(/^101/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Dates: Last 7 days' })).toBeTruthy();
});

test('a tap on a row’s tag keeps a Without filter, and either can be taken off', async () => {
  const readings = [['walk'], ['walk', 'rain'], []].map((tags, index) =>
    aReading({ tags, takenAt: daysAgo(index + 1) }),
  );
  const logbook = await testLogbook({ readings });
  handFilterTo('History', logbook.profile.id, { tags: { match: 'without', names: ['rain'] } });
  renderScreen(<HistoryScreen />, logbook);
  await find('2 readings');
  await press('Filter by walk');
  await find('Tagged “walk” · Not tagged “rain”');
  await find('1 reading');

  await press('Tags: Without rain, with walk');
  fireEvent.press(await screen.findByRole('checkbox', { name: 'rain' }));
  expect(await find('Tagged “walk”')).toBeTruthy();
});

test('while selecting, a tap on the category ticks the row', async () => {
  await startSelecting();
  fireEvent.press(screen.getAllByText('Normal')[0]);
  expect(await find('2 selected')).toBeTruthy();
});

test('a meal names its foods, with the name by which a search found one', async () => {
  const meal = aReading({
    type: 'meal',
    values: { foodIds: ['white-rice', 'chapati', 'chapati'] },
  });
  renderScreen(<HistoryScreen />, await testLogbook({ readings: [meal] }));
  await find('white rice, chapati');
  fireEvent.changeText(screen.getByLabelText('Search notes and tags'), 'roti');
  await find('white rice, chapati (roti)');
  expect(screen.getByTestId('match')).toHaveTextContent('roti');
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { testLogbook } from '@test/database';
import { PLUS_INFINITY, pressureFrame, sugarResults } from '@test/meterFrames';
import { renderScreen } from '@test/renderScreen';
import { air, Cuff, resetAir, SugarMeter } from '@test/stand-ins/react-native-ble-plx';
import { storedValues } from '@test/storedReadings';

import { MetersScreen } from './MetersScreen';

jest.mock('react-native-ble-plx', () => jest.requireActual('@test/stand-ins/react-native-ble-plx'));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(async () => {}) }));

const PATIENCE = { timeout: 60_000, interval: 250 };
const see = (text) => screen.findByText(text, {}, PATIENCE);
async function press(name) {
  const button = await screen.findByRole('button', { name }, PATIENCE);
  await act(async () => void fireEvent.press(button));
}
let logbook;

async function open(...meters) {
  logbook = await testLogbook();
  jest.useFakeTimers({ now: new Date('2027-01-06T12:00:00Z') });
  resetAir(...meters);
  renderScreen(<MetersScreen />, logbook);
  await see(/Bring in the readings/);
}

async function importFrom(meter) {
  await open(meter);
  await press('Find a meter');
  await press(meter.name);
  await see('Import into Test’s logbook?');
  await press('Import');
}

test.each([
  [{ state: 'PoweredOff' }, /Bluetooth is off/],
  [{ state: 'Unsupported' }, /cannot connect to Bluetooth meters/],
  [{ scanError: 601 }, /only while Location is on/],
  [{}, /No meter was found/],
])('a search with %j says %s', async (conditions, message) => {
  await open();
  Object.assign(air, conditions);
  await press('Find a meter');
  expect(await see(message)).toBeOnTheScreen();
  expect(air.scanning).toBe(false);
});

test('a refused permission leads to the settings, and then the search works', async () => {
  await open(new Cuff([]));
  air.state = 'Unauthorized';
  await press('Find a meter');
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  air.state = 'PoweredOn';
  await press('Try again');
  expect(await see('Arm cuff')).toBeOnTheScreen();
  screen.unmount();
  await jest.advanceTimersByTimeAsync(0);
  expect(air.scanning).toBe(false);
});

test('nothing is fetched unless the profile is confirmed', async () => {
  const meter = new SugarMeter(sugarResults(1));
  await open(meter);
  await press('Find a meter');
  await press(meter.name);
  await press('Cancel');
  await see('Meters nearby');
  expect(meter.written).toEqual([]);
});

test('an import shows progress, then what was saved, critical and skipped', async () => {
  const results = sugarResults(4);
  // Only a reading of the last day gets the banner.
  Object.assign(results[0], { raw: PLUS_INFINITY, time: '2027-01-06T08:00:00' });
  results[1].origin = 0x4a;
  await importFrom(new SugarMeter(results));
  await see('4 of 4');
  await see('3 readings saved');
  await see(/This reading is very high/);
  expect(screen.getByText(/Skipped 1 result made with control solution/)).toBeOnTheScreen();
  await see('Last import: Today');

  await press('Import from Pocket meter');
  await press('Import');
  await see('No new readings');
  await press('Forget Pocket meter');
  await press('Forget');
  await see(/Bring in the readings/);
  expect(await storedValues(logbook)).toHaveLength(3);
});

test('a dropped connection keeps what came, and a meter out of reach says so', async () => {
  const meter = new SugarMeter(sugarResults(10), { dropAfter: 3 });
  await importFrom(meter);
  await see(/The connection dropped/);
  await see('3 readings saved');
  resetAir();
  await press('Try again');
  await see(/could not be reached/);
  resetAir(meter);
  await press('Try again');
  expect(await see('7 readings saved')).toBeOnTheScreen();
});

test('an import can be stopped', async () => {
  await importFrom(new Cuff([]));
  await see(/Connecting/);
  await press('Stop');
  expect(await see(/The import was stopped/)).toBeOnTheScreen();
});

test('the person is asked whose readings they are, and when they were taken', async () => {
  await importFrom(
    new Cuff([
      pressureFrame({ user: 0, sys: 131 }),
      pressureFrame({ user: 0, sys: 132 }),
      pressureFrame({ user: 0, sys: 133, time: '2020-01-01T08:00:00' }),
      pressureFrame({ user: 0, sys: 134, time: '2020-01-02T08:00:00' }),
      pressureFrame({ user: 1, sys: 150, time: '2027-01-05T08:00:00' }),
    ]),
  );
  await see('Is this Test’s reading?');
  await press('Yes, save them');
  await see('150/80 mmHg');
  await press('No, someone else’s');
  await see(/gave this reading no time/);
  await press('Save');
  await see('132/80 mmHg');
  await press('Keep the dates of 2 old readings');
  await see('3 readings saved');
  await press('Discard this one');
  await press('Discard');
  await waitFor(() => expect(screen.queryByText('132/80 mmHg')).toBeNull(), PATIENCE);
  await press('Forget Arm cuff');
  await see(/lose 1 reading that nobody has saved/);
  expect((await storedValues(logbook)).map(({ sys }) => sys)).toEqual([133, 134, 131]);
});

import { act, fireEvent, screen } from '@testing-library/react-native';

import { testLogbook } from '@test/database';
import { aProfile, aReading, daysAgo } from '@test/logbooks';
import { renderScreen } from '@test/renderScreen';
import { addRecord, resetStore, store } from '@test/stand-ins/healthStore';

import { healthBridge } from '../../application/healthBridge';
import { noteChange } from '../../application/sendToPlatform';
import { switchOn } from '../../application/switchType';
import { phoneHealth } from '../../infrastructure/phoneHealth.android';
import { HealthScreen } from './HealthScreen';

jest.mock('react-native-health-connect', () =>
  jest.requireActual('@test/stand-ins/react-native-health-connect'),
);

const see = (text) => screen.findByText(text);
const find = (role, query) => screen.findByRole(role, { disabled: false, ...query });
async function press(name, role = 'button') {
  const control = await find(role, { name });
  await act(async () => void fireEvent.press(control));
}

beforeEach(() => {
  resetStore();
  healthBridge.provide(phoneHealth);
});

async function linkWeight() {
  renderScreen(<HealthScreen />, await testLogbook());
  await press('Weight', 'switch');
  await see('Link Test’s logbook?');
  await press('Link');
}

test('a switch asks whose data it is, imports, and can be turned off', async () => {
  await linkWeight();
  await find('switch', { name: 'Weight', checked: true });
  expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(4);
  await see(/^Last update: \w+, \d\d:\d\d$/);
  await press('Update now');
  await see(/Nothing new/);
  addRecord({ type: 'weight', time: daysAgo(1), values: { kg: 70 } });
  await press('Update now');
  await see('1 reading imported');
  await press('Weight', 'switch');
  await find('switch', { name: 'Weight', checked: false });
  expect(screen.queryByText('Update now')).toBeNull();
});

test.each([
  [{ allows: false }, /Weight is off because permission was not given/],
  [{ available: false }, /not available on this phone/],
])('with %j the switch stays off and says why', async (conditions, message) => {
  Object.assign(store, conditions);
  await linkWeight();
  await see(message);
  expect(await find('switch', { name: 'Weight' })).not.toBeChecked();
});

test('failures, and readings that wait or cannot go, are shown', async () => {
  const readings = [aReading(), aReading({ values: { offScale: 'HI' } })];
  const logbook = await testLogbook({ readings });
  await switchOn(logbook.db, phoneHealth, logbook.profile.id, 'glucose');
  for (const reading of readings) await noteChange(logbook.db, reading);
  store.failing = true;
  renderScreen(<HealthScreen />, logbook);
  await press('Update now');
  await see(/could not be read/);
  await see(/2 changes could not be sent to Health Connect yet/);
  store.failing = false;
  await press('Update now');
  await see(/did not accept 1 reading/);
  await see(/^Last update: \w+, \d\d:\d\d$/);
  expect(screen.queryByText(/could not be (sent|read)/)).toBeNull();
});

test('another profile’s link cannot be taken over', async () => {
  const ravi = aProfile({ name: 'Ravi' });
  const logbook = await testLogbook({ profiles: [aProfile(), ravi] });
  await switchOn(logbook.db, phoneHealth, ravi.id, 'steps');
  renderScreen(<HealthScreen />, logbook);
  await see(/linked to Ravi’s logbook/);
  expect(screen.queryByRole('switch')).toBeNull();
});

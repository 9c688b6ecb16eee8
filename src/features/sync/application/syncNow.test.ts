import { aProfile, aReading } from '@test/logbooks';
import { phonesInStep } from '@test/syncingPhones';
import { AppState } from 'react-native';

import { signedInAccount } from '../infrastructure/accountState';
import { hasUnsent } from './nextRequest';
import { signOut } from './signOut';
import { syncAutomatically } from './syncAutomatically';
import { syncNow, useSyncActivity } from './syncNow';

const ravi = aProfile({ name: 'Ravi' });
let cloud, phone;

beforeEach(async () => {
  ({
    cloud,
    phones: [phone],
  } = await phonesInStep({ profiles: [aProfile(), ravi] }, 1));
  cloud.calls = 0;
});

test('a failure shows as an error and touches nothing; a retry sends the reading', async () => {
  await phone.put('readings', aReading());
  const before = [await phone.contents(), await signedInAccount(phone.db)];
  cloud.offline = true;
  await syncNow(phone.db);
  expect(useSyncActivity.getState()).toEqual({
    status: 'error',
    problem: 'The server could not be reached.',
    mayPass: true,
  });
  expect(await phone.contents()).toEqual(before[0]);
  expect(await signedInAccount(phone.db)).toMatchObject(before[1]);

  cloud.offline = false;
  await syncNow(phone.db);
  expect(useSyncActivity.getState()).toEqual({ status: 'idle' });
  expect(cloud.held('readings')).toHaveLength(1);
});

test('a slow server blocks no save, and taps made meanwhile share one more sync', async () => {
  let more;
  cloud.beforeReply = async () => {
    expect(useSyncActivity.getState().status).toBe('syncing');
    await phone.put('readings', aReading({ profileId: ravi.id }));
    more = [syncNow(phone.db), syncNow(phone.db), syncNow(phone.db)];
  };
  await syncNow(phone.db);
  await Promise.all(more);
  expect(cloud.calls).toBe(2);
});

test('it syncs on opening, on returning and after edits, but never without an account', async () => {
  jest.useFakeTimers();
  const stop = syncAutomatically(phone.db);
  const returnToApp = () => AppState.addEventListener.mock.lastCall[1]('active');
  async function callsAfter(act) {
    await act();
    await jest.advanceTimersByTimeAsync(10_000);
    return cloud.calls;
  }
  expect(await callsAfter(() => {})).toBe(1);
  expect(await callsAfter(returnToApp)).toBe(2);
  expect(await callsAfter(() => phone.put('readings', aReading()))).toBe(3);
  expect(await hasUnsent(phone.db)).toBe(false);
  expect(await callsAfter(() => phone.put('readings', aReading({ profileId: ravi.id })))).toBe(3);

  const signedOut = await callsAfter(() => signOut(phone.db));
  expect(await callsAfter(() => phone.put('readings', aReading()))).toBe(signedOut);
  expect(await callsAfter(returnToApp)).toBe(signedOut);
  stop();
});

test('syncing one edit reads no table of records from end to end', async () => {
  const reading = aReading();
  await phone.put('readings', reading);
  const run = phone.file.getAllAsync;
  const spy = jest.spyOn(phone.file, 'getAllAsync');
  await phone.sync();
  const steps = [];
  for (const [source, parameters] of spy.mock.calls) {
    steps.push(
      ...(await run(`explain query plan ${source}`, parameters)).map(({ detail }) => detail),
    );
  }
  const onRecords = new Set(
    steps.filter((step) => /\b(readings|doseEvents|deletions)\b/.test(step)),
  );
  expect(onRecords.size).toBeGreaterThan(0);
  for (const step of onRecords) expect(step).toMatch(/Unsent |\bid=\?|unsent=\?/);
});

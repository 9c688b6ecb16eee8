import { aProfile } from '@test/logbooks';
import { renderScreen } from '@test/renderScreen';
import { phonesInStep } from '@test/syncingPhones';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { HOUR_MS } from '@/shared/utils/days';
import { Refusal } from '@/shared/utils/errors';

import { signOut } from '../../application/signOut';
import { syncNow } from '../../application/syncNow';
import { syncNewsFor } from '../../application/notices';
import { SyncNotice } from './SyncNotice';

const [asha, ravi] = [aProfile(), aProfile({ name: 'Ravi' })];
let cloud, phone;

beforeEach(async () => {
  ({
    cloud,
    phones: [phone],
  } = await phonesInStep({ profiles: [asha, ravi] }, 1));
});
afterEach(() => jest.restoreAllMocks());

const troubleFor = async (db, profile) => (await syncNewsFor(db, profile))?.about ?? null;

async function troubleAfterSync(hoursLater = 0) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + hoursLater * HOUR_MS);
  await syncNow(phone.db);
  return troubleFor(phone.db, asha);
}

test('being offline is trouble only after a day, and until a sync works', async () => {
  cloud.offline = true;
  expect(await troubleAfterSync()).toBeNull();
  expect(await troubleAfterSync(23)).toBeNull();
  expect(await troubleAfterSync(1)).toBe('failing');
  cloud.offline = false;
  expect(await troubleAfterSync()).toBeNull();
  cloud.offline = true;
  expect(await troubleAfterSync(48)).toBeNull();
});

test('a refusal is trouble at once, for profiles that sync, until signing out', async () => {
  jest.spyOn(cloud, 'sync').mockRejectedValue(new Refusal('Update the app.'));
  expect(await troubleAfterSync()).toBe('failing');
  expect(await troubleFor(phone.db, ravi)).toBeNull();
  await signOut(phone.db);
  expect(await troubleFor(phone.db, asha)).toBeNull();
});

test('an ended session is trouble until the next sign-in', async () => {
  phone.token = 'ended';
  expect(await troubleAfterSync()).toBe('signedOut');
  await phone.signIn();
  expect(await troubleFor(phone.db, asha)).toBeNull();
});

test('the notice can be put away', async () => {
  phone.token = 'ended';
  await syncNow(phone.db);
  renderScreen(<SyncNotice news={await syncNewsFor(phone.db, asha)} />, {
    db: phone.db,
    profile: asha,
  });
  await screen.findByText(/this phone was signed out/);
  fireEvent.press(screen.getByText('Not now'));
  await waitFor(async () => expect(await troubleFor(phone.db, asha)).toBeNull());
});

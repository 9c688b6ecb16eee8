import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { lockAgain, switchToProfile } from '@/features/profiles/application/access';
import { useActiveProfileId } from '@/features/profiles/application/activeProfile';
import { setFingerprint } from '@/features/profiles/application/changeLock';
import { deleteProfile } from '@/features/profiles/application/deleteData';
import { profileTable } from '@/features/profiles/infrastructure/profileTable';
import { useProfileQuery } from '@/features/profiles/ui/useOpenProfile';
import { commit } from '@/shared/db/commit';
import { queryClient } from '@/shared/hooks/queryClient';
import { testLogbook } from '@test/database';
import { aLockedProfile, answerPinRequests, PIN, resetLocks } from '@test/locks';
import { aProfile } from '@test/logbooks';
import { renderScreen } from '@test/renderScreen';

import { ProfileGate } from './ProfileGate';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { BIOMETRIC_STRONG: 3 },
  getEnrolledLevelAsync: async () => 3,
  authenticateAsync: async () => ({ success: true }),
}));

const ravi = aProfile({ name: 'Ravi' });
const asha = aLockedProfile({ name: 'Asha', createdAt: '2021-01-01T00:00:00.000Z' });
const PATIENCE = { timeout: 20_000 };
const find = (text) => screen.findByText(text, {}, PATIENCE);
let queried;

function Logbook() {
  const { data } = useProfileQuery(['logbook'], async (_, { name }) => {
    queried.push(name);
    return `${name}’s readings`;
  });
  return <Text>{data}</Text>;
}

async function startWith(active) {
  useActiveProfileId.setState(active);
  const logbook = await testLogbook({ profiles: [ravi, asha] });
  renderScreen(
    <ProfileGate>
      <Logbook />
    </ProfileGate>,
    logbook,
  );
  return logbook;
}

beforeEach(() => {
  queried = [];
  resetLocks();
});

it('queries nobody until it knows whose turn it is and has their PIN', async () => {
  await startWith({ id: undefined, loaded: false });
  await act(async () => useActiveProfileId.setState({ id: asha.id, loaded: true }));
  await find('Enter Asha’s PIN');
  expect(queried).toEqual([]);
  for (const key of [...PIN, 'Continue'])
    fireEvent.press(screen.getByRole('button', { name: key }));
  await find('Asha’s readings');
  expect(queried).toEqual(['Asha']);
});

it('opens with a fingerprint, and drops what it loaded on a lock or a switch', async () => {
  const cached = () => queryClient.getQueriesData({}).map(([, data]) => data);
  answerPinRequests(PIN);
  await setFingerprint(asha, true);
  await startWith({ id: ravi.id, loaded: true });
  await find('Ravi’s readings');

  await act(async () => switchToProfile(asha.id));
  fireEvent.press(await find('Use fingerprint'));
  await find('Asha’s readings');
  expect(cached()).not.toContain('Ravi’s readings');

  await act(async () => lockAgain());
  await find('Use fingerprint');
  expect(cached()).not.toContain('Asha’s readings');
});

it('shuts an open profile when a PIN arrives from another phone', async () => {
  const { db } = await startWith({ id: ravi.id, loaded: true });
  await find('Ravi’s readings');
  await act(() => commit(db, (trx) => profileTable.put(trx, [aLockedProfile({ name: 'Ravi' })])));
  await find('Enter Ravi’s PIN');
});

it('opens nobody else’s logbook in place of one that is gone', async () => {
  const { db } = await startWith({ id: asha.id, loaded: true });
  await find('Enter Asha’s PIN');
  await act(() => deleteProfile(db, asha.id));
  await find('Who is using the app?');
  expect(queried).toEqual([]);
  fireEvent.press(await find('Ravi'));
  await find('Ravi’s readings');
});

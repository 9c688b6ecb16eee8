import { noRecords } from '@/features/records/domain/kinds';

import { OutOfStep, SessionEnded } from '../application/ports';
import { httpSyncClient } from './httpSyncClient';

const client = httpSyncClient('https://server.invalid');
const sync = () => client.sync('token', { cursor: 0, ...noRecords() });
const answer = (status, text = '') =>
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status, text: async () => text });

afterEach(() => jest.restoreAllMocks());

test.each([
  [401, SessionEnded],
  [409, OutOfStep],
  [400, 'refused what the app sent'],
  [426, 'Update the app to keep syncing'],
  [507, 'account is full'],
  [429, 'Try again later'],
  [502, 'Try again later'],
])('status %i fails the sync', async (status, failure) => {
  answer(status);
  await expect(sync()).rejects.toThrow(failure);
});

test('a Wi-Fi sign-in page is taken neither for a reply nor for a deletion', async () => {
  answer(200, '<html>Welcome to the hotel</html>');
  await expect(sync()).rejects.toThrow('could not be read');
  await expect(client.deleteAccount('token')).rejects.toThrow();
});

test('a reply with a record that fails the schema is refused whole', async () => {
  const reply = { ...noRecords(), version: 2, cursor: 1, more: false, revived: [] };
  answer(200, JSON.stringify(reply));
  expect(await sync()).toEqual(reply);
  answer(200, JSON.stringify({ ...reply, readings: [{ id: 'half' }] }));
  await expect(sync()).rejects.toThrow('could not be read');
});

test('a server that never answers is given up on', async () => {
  jest.useFakeTimers();
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(
      (_, { signal }) => new Promise((_, fail) => signal.addEventListener('abort', fail)),
    );
  const failing = expect(sync()).rejects.toThrow('could not be reached');
  await jest.advanceTimersByTimeAsync(60_000);
  await failing;
});

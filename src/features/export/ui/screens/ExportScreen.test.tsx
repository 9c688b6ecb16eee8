import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { setNow } from '@test/clock';
import { testLogbook } from '@test/database';
import { aLockedProfile } from '@test/lockedProfiles';
import { aProfile, aReading, daysAgo } from '@test/logbooks';
import { renderScreen } from '@test/renderScreen';
import { requestAccess } from '@/features/profiles/application/access';
import { profileTable } from '@/features/profiles/infrastructure/profileTable';
import { lastPdfDay } from '@/features/readings/application/lastPdf';
import { commit } from '@/shared/db/commit';
import { sharePdf, shareText } from '@/shared/files/shareFile';
import { markDeleted } from '@/shared/records/record';

import { ExportScreen } from './ExportScreen';

jest.mock('@/shared/files/shareFile');
jest.mock('@/features/profiles/application/access', () => ({
  ...jest.requireActual('@/features/profiles/application/access'),
  requestAccess: jest.fn(),
}));

const ravi = aProfile({ name: 'Ravi', createdAt: '2021-01-01T00:00:00.000Z' });
async function press(name) {
  const control = await screen.findByLabelText(name);
  await act(async () => fireEvent.press(control));
}
const isChecked = (name) => screen.getByLabelText(name).props.accessibilityState.checked;
const leaveTheApp = () =>
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')));

async function openExport(other = ravi, request = {}) {
  setNow('2026-06-10T12:00:00Z');
  jest.clearAllMocks();
  requestAccess.mockResolvedValue(true);
  const sugar = (days, mgdl, profileId) =>
    aReading({ takenAt: daysAgo(days), values: { mgdl }, note: 'private', profileId });
  const readings = [
    sugar(1, 111, aProfile().id),
    sugar(1, 187, ravi.id),
    sugar(2, 188, ravi.id),
    sugar(20, 189, ravi.id),
  ];
  const logbook = await testLogbook({ profiles: [aProfile(), other], readings });
  renderScreen(<ExportScreen {...request} />, logbook);
  await screen.findByText('1 reading');
  return logbook;
}

async function chooseRavisWeekAsCsv() {
  await press('Dates: Last 30 days');
  await press('Last 7 days');
  await press('Done');
  await press('CSV');
  await press(/^Include notes/);
  await press('Ravi');
  await screen.findByText('2 readings');
}

async function expectRavisWeekWithoutNotes() {
  await press('Export');
  await waitFor(() => expect(shareText).toHaveBeenCalledTimes(1));
  const [title, , pieces] = shareText.mock.calls[0];
  expect(title).toBe('Ravi readings 2026-06-04 to 2026-06-10');
  expect(pieces.join('').match(/,1\d\d,mg\/dL,,/g)).toEqual([',188,mg/dL,,', ',187,mg/dL,,']);
  expect(pieces.join('')).not.toContain('private');
}

test('picking a profile, and leaving the app, change nothing that was chosen', async () => {
  await openExport();
  await chooseRavisWeekAsCsv();
  leaveTheApp();
  expect(isChecked('Ravi')).toBe(true);
  await expectRavisWeekWithoutNotes();
});

test('after the app was left, a locked profile stays chosen and gives nothing until its PIN', async () => {
  await openExport(aLockedProfile({ name: 'Ravi', createdAt: ravi.createdAt }));
  await chooseRavisWeekAsCsv();
  leaveTheApp();
  expect(isChecked('Ravi')).toBe(true);
  expect(screen.queryByText(/^\d readings?$/)).toBeNull();

  requestAccess.mockResolvedValue(false);
  await press('Enter the PIN');
  await press('Export');
  await waitFor(() => expect(requestAccess).toHaveBeenCalledTimes(2));
  expect(shareText).not.toHaveBeenCalled();

  requestAccess.mockResolvedValue(true);
  await press('Enter the PIN');
  await screen.findByText('2 readings');
  await expectRavisWeekWithoutNotes();
});

test('nobody stands in for a chosen profile that is deleted', async () => {
  const { db } = await openExport();
  await chooseRavisWeekAsCsv();
  await act(() => commit(db, (trx) => profileTable.put(trx, [markDeleted(ravi)])));
  await screen.findByText(/has been deleted/);
  await press('Export');
  expect([isChecked('Test'), shareText.mock.calls]).toEqual([false, []]);
});

test('a sheet is printed by itself, and the next visit’s dates can start from that day', async () => {
  const { db, profile } = await openExport(ravi, { sheet: 'logbook', days: '14', to: 'nonsense' });
  await press('Export');
  await waitFor(async () =>
    expect(await lastPdfDay(db, profile.id, '2026-09-01')).toBe('2026-06-10'),
  );
  expect(sharePdf).toHaveBeenCalledWith(
    'Test logbook 2026-05-28 to 2026-06-10',
    expect.stringContaining('Sugar logbook, '),
  );
  expect(await lastPdfDay(db, profile.id, '2026-06-10')).toBeUndefined();
  expect(await lastPdfDay(db, ravi.id, '2026-09-01')).toBeUndefined();
});

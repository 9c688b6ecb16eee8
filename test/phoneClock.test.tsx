import AsyncStorage from '@react-native-async-storage/async-storage';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { setNow } from '@test/clock';
import { testLogbook } from '@test/database';
import { aReading } from '@test/logbooks';
import { aMedicine, withMedicines } from '@test/medicines';
import { renderScreen } from '@test/renderScreen';
import { system as phone } from '@test/stand-ins/expo-localization';
import { ringsAt, system as notifications } from '@test/stand-ins/expo-notifications';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import '@/app/adapters';
import { csvPieces } from '@/features/export/application/csvPieces';
import { actOnReminder } from '@/features/medicines/application/actOnReminder';
import { MedicinesScreen } from '@/features/medicines/ui/screens/MedicinesScreen';
import { AddReadingScreen } from '@/features/readings/ui/screens/ReadingFormScreens';
import { keepPlanning } from '@/features/reminders/application/keepPlanning';
import { readResponse } from '@/features/reminders/infrastructure/notificationPayload';
import { doctorPageHtml } from '@/features/reports/application/doctorPage';
import { useHourChoice } from '@/shared/clock/phoneClock';

jest.mock('expo-notifications', () => jest.requireActual('@test/stand-ins/expo-notifications'));
jest.mock('@/features/health/infrastructure/phoneHealth', () => ({ phoneHealth: null }));

// These tests change the system behind the app's back, and `Date` stays in UTC throughout.
const NOW = '2026-06-10T12:00:00.000Z';
let logbook, stopPlanning;

const expectNextReminder = (at, words) =>
  waitFor(() => {
    const [next] = notifications.armed();
    expect(next.identifier).toContain(String(Date.parse(at)));
    expect(ringsAt(next)).toBe(Date.parse(at));
    expect(next.content.body).toContain(`${words} on `);
  });
const returnToApp = () =>
  act(async () => {
    for (const [event, listener] of AppState.addEventListener.mock.calls) {
      if (event === 'change') listener('active');
    }
  });

beforeEach(async () => {
  setNow(NOW);
  notifications.reset();
  AppState.addEventListener.mockClear();
  useHourChoice.setState({ choice: 'system' });
  logbook = await testLogbook({
    readings: [aReading({ takenAt: '2026-06-09T21:05:00.000+00:00', values: { mgdl: 45 } })],
    also: withMedicines({ medicines: [aMedicine({ times: ['20:00'] })] }),
  });
  stopPlanning = keepPlanning(logbook.db);
  await expectNextReminder('2026-06-10T20:00Z', 'Test: due at 20:00');
});

afterEach(() => {
  stopPlanning();
  expect(new Date().getTimezoneOffset()).toBe(0);
});

test('after a flight, coming back to the app moves the reminders', async () => {
  phone.timeZone = 'Asia/Kolkata';
  await returnToApp();
  await expectNextReminder('2026-06-10T20:00+05:30', 'Test: due at 20:00');
});

function Opener({ navigation }) {
  useEffect(() => navigation.navigate('Add'), [navigation]);
  return null;
}

test('after a flight, a reading gets the new offset, and earlier ones keep theirs', async () => {
  const { Navigator, Screen } = createNativeStackNavigator();
  renderScreen(
    <Navigator>
      <Screen name="Home" component={Opener} />
      <Screen name="Add" component={AddReadingScreen} />
    </Navigator>,
    logbook,
  );
  await screen.findByText('Today, 12:00');
  phone.timeZone = 'Asia/Kolkata';
  await returnToApp();
  screen.getByText('Today, 17:30');
  const fields = screen.getAllByLabelText('Blood sugar');
  fireEvent.changeText(
    fields.find(({ type }) => type === 'TextInput'),
    '110',
  );
  await act(async () => fireEvent.press(screen.getByLabelText('Save')));
  const stored = () => logbook.db.selectFrom('readings').select('takenAt').orderBy('instant');
  await waitFor(async () =>
    expect(await stored().execute()).toEqual([
      { takenAt: '2026-06-09T21:05:00.000+00:00' },
      { takenAt: '2026-06-10T17:30:00.000+05:30' },
    ]),
  );
});

test('a screen that stays open notices a new zone and style by itself', async () => {
  renderScreen(<MedicinesScreen />, logbook);
  await screen.findByText('500 mg · 20:00');
  // It is 22:00 there.
  Object.assign(phone, { timeZone: 'Pacific/Port_Moresby', uses24hourClock: false });
  await screen.findByText('500 mg · 8:00\u00a0pm · Missed');
  await expectNextReminder('2026-06-11T20:00+10:00', 'Test: due at 8:00\u00a0pm');
});

test('an answer given with no screen open plans in the new zone', async () => {
  stopPlanning();
  setNow('2026-06-10T20:00Z');
  const [reminder] = notifications.deliver();
  phone.timeZone = 'America/New_York';
  await actOnReminder(logbook.db, readResponse(notifications.rawResponse(reminder, 'taken')));
  await expectNextReminder('2026-06-11T20:00-04:00', 'Test: due at 20:00');
  expect(await logbook.db.selectFrom('doseEvents').select('scheduledAt').execute()).toEqual([
    { scheduledAt: '2026-06-10T20:00:00.000-04:00' },
  ]);
});

test('the choice in Settings reaches reminders and the PDF, but not the CSV', async () => {
  useHourChoice.setState({ choice: '12' });
  await expectNextReminder('2026-06-10T20:00Z', 'Test: due at 8:00\u00a0pm');
  const { db, profile } = logbook;
  const html = await doctorPageHtml(db, profile, {}, { includeNotes: true });
  expect(new Set(html.match(/\d+:\d\d(\s[ap]m)?/g))).toEqual(
    new Set(['9:05\u00a0pm', '8:00\u00a0pm']),
  );
  const csv = await csvPieces(db, profile, {}, { includeNotes: true });
  expect(csv.join('')).toContain('2026-06-09,21:05,');
});

test('a start with no screen waits for the choice that was saved', async () => {
  useHourChoice.setState({ choice: '12' });
  await jest.isolateModulesAsync(async () => {
    jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
    await jest.requireActual('@/shared/clock/phoneClock').catchUpWithPhoneClock();
    expect(jest.requireActual('@/shared/clock/clock').currentClock().hourStyle).toBe('12');
  });
});

// The app's real reminder code on a stand-in phone. Import this file first, for its mocks.
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import '@/app/adapters';
import { navigateFor } from '@/app/navigateFor';
import '@/app/reminderTask.android';
import { respondToReminders } from '@/app/respondToReminders';
import { loadDoses } from '@/features/medicines/application/loadDoses';
import { statusOf } from '@/features/medicines/domain/dose';
import { keepPlanning } from '@/features/reminders/application/keepPlanning';
import { usePlanning } from '@/features/reminders/application/replanReminders';
import { scheduler } from '@/features/reminders/infrastructure/scheduler';
import { announceTimers } from '@/features/routine/ui/announceTimers';
import { localInstant, toZonedTime } from '@/shared/utils/days';
import { stopAll } from '@/shared/utils/stopAll';

import { setNow } from './clock';
import { testLogbook } from './database';
import { aProfile } from './logbooks';
import { aMedicine } from './medicines';
import { withPlans } from './routines';
import { ringsAt, system } from './stand-ins/expo-notifications';

const mockExactAlarms = { areAllowed: jest.fn(), openSettings: jest.fn() };
export const exactAlarms = mockExactAlarms;

jest.mock('expo-notifications', () => jest.requireActual('@test/stand-ins/expo-notifications'));
jest.mock('@/features/health/infrastructure/phoneHealth', () => ({ phoneHealth: null }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireOptionalNativeModule: (name) =>
    name === 'ExactAlarms' && jest.requireActual('react-native').Platform.OS === 'android'
      ? mockExactAlarms
      : null,
}));
jest.mock('@/features/records/infrastructure/logbook', () => ({ logbook: undefined }));
jest.mock('@/app/navigateFor', () => ({ navigateFor: jest.fn() }));

export const DAY = '2026-06-10';
export const PLATFORMS = ['ios', 'android'];
export const [taskName, task] = defineTask.mock.calls[0];
export const app = { db: undefined, profile: undefined, close: () => {} };

// Everything here runs on promises, so one turn of the event loop lets it all finish.
export const settle = () => new Promise((resolve) => setTimeout(resolve));
export const clockShows = (time, day = DAY) => setNow(localInstant(day, time));
export const wallOf = (request) => toZonedTime(ringsAt(request)).slice(0, 16);
export const subjectOf = ({ content }) => JSON.parse(content.data.subject);
export const isNotice = ({ content }) => content.title.startsWith('Open the app');
export const isSecondRing = ({ content }) => /not marked yet/i.test(content.title);
export const firstRings = () =>
  system.armed().filter((request) => !isSecondRing(request) && !isNotice(request));

/** The times at which something rings on a day, by default without the second rings. */
export const timesOn = (day, requests = firstRings()) =>
  requests
    .map(wallOf)
    .filter((wall) => wall.startsWith(day))
    .map((wall) => wall.slice(11));

export const todays = async () =>
  (await loadDoses(app.db, app.profile.id, { from: DAY, to: DAY })).doses;
export const statuses = async () => (await todays()).map((dose) => statusOf(dose, Date.now()));

/** Starts the app afresh. */
export async function openApp() {
  app.close();
  scheduler.start();
  app.close = stopAll(respondToReminders(app.db), keepPlanning(app.db), announceTimers(app.db));
  await settle();
}

export async function startWith({
  medicines = [aMedicine()],
  routine = [],
  profiles = [aProfile()],
  readings = [],
  at = localInstant(DAY, '07:59'),
} = {}) {
  setNow(at);
  const also = withPlans({ medicines, routine });
  const { db, profile } = await testLogbook({ profiles, readings, also });
  Object.assign(app, { db, profile });
  jest.requireMock('@/features/records/infrastructure/logbook').logbook = db;
  await openApp();
}

export function ringAt(time, day = DAY) {
  clockShows(time, day);
  return system.deliver();
}

export async function tap(request, action = undefined) {
  system.tap(request, action);
  await settle();
}

export const runTask = (request, action) => task({ data: system.rawResponse(request, action) });

beforeEach(() => {
  system.reset();
  mockExactAlarms.areAllowed.mockReturnValue(true);
  navigateFor.mockClear();
  usePlanning.setState({}, true);
});
afterEach(() => {
  app.close();
  Platform.OS = 'ios';
});

import { setNow, travelTo, ZONES } from '@test/clock';
import { testLogbook } from '@test/database';
import { givePin } from '@test/locks';
import { aProfile } from '@test/logbooks';
import { aMedicine, withMedicines } from '@test/medicines';
import { renderScreen } from '@test/renderScreen';
import { AndroidImportance, PERMISSIONS, system } from '@test/stand-ins/expo-notifications';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { defineTask } from 'expo-task-manager';
import { AppState, Platform } from 'react-native';

import '@/app/adapters';
import { navigateFor } from '@/app/navigateFor';
import '@/app/reminderTask.android';
import { respondToReminders } from '@/app/respondToReminders';
import { adherenceBetween } from '@/features/medicines/application/adherenceBetween';
import { answerDoses } from '@/features/medicines/application/answerDose';
import { loadDoses } from '@/features/medicines/application/loadDoses';
import {
  addMedicine,
  deleteMedicine,
  editMedicine,
  pauseMedicine,
} from '@/features/medicines/application/saveMedicine';
import { doseId, statusOf } from '@/features/medicines/domain/dose';
import { newDraft } from '@/features/medicines/domain/medicineDraft';
import { useActiveProfileId } from '@/features/profiles/application/activeProfile';
import { deleteProfile } from '@/features/profiles/application/deleteData';
import { keepPlanning } from '@/features/reminders/application/keepPlanning';
import { remindToTest, sendTrialReminder } from '@/features/reminders/application/remindToTest';
import { usePlanning } from '@/features/reminders/application/replanReminders';
import { ReminderWarning } from '@/features/reminders/ui/components/ReminderWarning';
import { addDays, HOUR_MS, localDay, localInstant, toZonedTime } from '@/shared/utils/days';
import { stopAll } from '@/shared/utils/stopAll';

const mockExactAlarms = { areAllowed: jest.fn(), openSettings: jest.fn() };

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

const DAY = '2026-06-10';
const [taskName, task] = defineTask.mock.calls[0];
let db, profile, closeApp;

// Everything here runs on promises, so one turn of the event loop lets it all finish.
const settle = () => new Promise((resolve) => setTimeout(resolve));
const clockShows = (time, day = DAY) => setNow(localInstant(day, time));
const wallOf = ({ trigger }) => toZonedTime(trigger.date).slice(0, 16);
const waiting = () => [...system.waiting.values()].sort((a, b) => a.trigger.date - b.trigger.date);
const timesOn = (day) =>
  waiting()
    .map(wallOf)
    .filter((wall) => wall.startsWith(day))
    .map((wall) => wall.slice(11));
const todays = async () => (await loadDoses(db, profile.id, { from: DAY, to: DAY })).doses;
const statuses = async () => (await todays()).map((dose) => statusOf(dose, Date.now()));

async function openApp() {
  closeApp?.();
  closeApp = stopAll(respondToReminders(db), keepPlanning(db));
  await settle();
}

async function startWith(medicines = [aMedicine()], profiles = [aProfile()]) {
  clockShows('07:59');
  ({ db, profile } = await testLogbook({ profiles, also: withMedicines({ medicines }) }));
  jest.requireMock('@/features/records/infrastructure/logbook').logbook = db;
  await openApp();
}

function ringAt(time, day) {
  clockShows(time, day);
  return system.deliver();
}

async function tap(request, action) {
  system.tap(request, action);
  await settle();
}

const runTask = (request, action) => task({ data: system.rawResponse(request, action) });

const WAYS = [
  ['ios', 'open', tap],
  ['android', 'open', tap],
  [
    'ios',
    'killed',
    async (request, action) => {
      closeApp();
      system.tap(request, action);
      await openApp();
    },
  ],
  [
    'android',
    'in the background',
    (request, action) => Promise.all([runTask(request, action), tap(request, action)]),
  ],
  [
    'android',
    'killed',
    async (request, action) => {
      closeApp();
      await runTask(request, action);
    },
  ],
];

beforeEach(() => {
  system.reset();
  mockExactAlarms.areAllowed.mockReturnValue(true);
  navigateFor.mockClear();
  usePlanning.setState({}, true);
});
afterEach(() => {
  closeApp();
  Platform.OS = 'ios';
});

describe.each(WAYS)('on %s with the app %s', (platform, _state, press) => {
  beforeEach(async () => {
    Platform.OS = platform;
    await startWith([]);
    const draft = { ...newDraft(DAY), name: 'Metformin', strength: '500 mg' };
    await addMedicine(db, profile.id, draft);
    await settle();
  });

  test('Taken on a reminder one minute ahead marks the dose and updates adherence', async () => {
    const [reminder] = ringAt('08:00');
    expect(reminder.content).toMatchObject({
      title: 'Metformin 500 mg',
      body: 'Test: due at 08:00',
    });
    const buttons = system.categories.get(reminder.content.categoryIdentifier);
    expect(buttons.map(({ buttonTitle }) => buttonTitle)).toEqual(['Taken', 'Skipped', 'Snooze']);
    expect(buttons[0].options.opensAppToForeground).toBe(platform === 'ios');

    await press(reminder, buttons[0].identifier);
    expect(await statuses()).toEqual(['taken']);
    const week = { from: addDays(DAY, -6), to: DAY };
    expect((await adherenceBetween(db, profile.id, week, Date.now())).overall.percent).toBe(100);
    expect(system.shown.size).toBe(0);
  });

  test('Snooze brings one new reminder ten minutes later, each time', async () => {
    await press(ringAt('08:00')[0], 'snoozed');
    expect(await statuses()).toEqual(['snoozed']);
    expect(ringAt('08:09')).toEqual([]);
    const again = ringAt('08:10');
    expect(again).toHaveLength(1);
    await press(again[0], 'snoozed');
    expect(timesOn(DAY)).toEqual(['08:20']);
    await press(ringAt('08:20')[0], 'skipped');
    expect(await statuses()).toEqual(['skipped']);
    expect(timesOn(DAY)).toEqual([]);
  });
});

describe.each(['ios', 'android'])('on %s', (platform) => {
  beforeEach(() => {
    Platform.OS = platform;
  });

  test('a replayed Snooze counts once, and re-planning keeps the snooze', async () => {
    await startWith();
    const [reminder] = ringAt('08:00');
    await tap(reminder, 'snoozed');
    clockShows('08:05');
    await tap(reminder, 'snoozed');
    await openApp();
    expect(timesOn(DAY)).toEqual(['08:10']);
  });

  test('an answer in the app cancels the snooze, and a replay cannot overturn it', async () => {
    await startWith();
    const [reminder] = ringAt('08:00');
    await tap(reminder, 'snoozed');
    await answerDoses(db, [(await todays())[0]], 'skipped');
    await tap(reminder, 'taken');
    expect(timesOn(DAY)).toEqual([]);
    expect(await statuses()).toEqual(['skipped']);
  });

  test('re-planning spares an alarm that is just due and a reminder that is showing', async () => {
    await startWith();
    setNow(localInstant(DAY, '08:00') - 300);
    await openApp();
    clockShows('08:01');
    await openApp();
    expect(system.deliver()).toHaveLength(1);
    await openApp();
    expect(system.shown.size).toBe(1);
    expect(usePlanning.getState().problem).toBeUndefined();
  });

  test('a locked profile’s doses share one reminder that names no medicine', async () => {
    await startWith([aMedicine(), aMedicine({ name: 'Amlodipine' })], [aProfile({ locked: true })]);
    expect(JSON.stringify(waiting())).not.toMatch(/Metformin|Amlodipine|500 mg/);
    const due = ringAt('08:00');
    expect(due.map(({ content }) => content.title)).toEqual(['Test: 2 medicines due at 08:00']);
    await tap(due[0], 'snoozed');
    const again = ringAt('08:10');
    expect(again).toHaveLength(1);
    await tap(again[0], 'taken');
    expect(await statuses()).toEqual(['taken', 'taken']);
  });

  test('opening a reminder switches to its profile and asks for the dose card', async () => {
    const asha = aProfile({ name: 'Asha' });
    const medicine = aMedicine({ profileId: asha.id });
    await startWith([medicine], [aProfile(), asha]);
    await tap(ringAt('08:00')[0]);
    expect(useActiveProfileId.getState().id).toBe(asha.id);
    const ids = doseId({ medicineId: medicine.id, day: DAY, slotId: '08:00' });
    expect(navigateFor.mock.calls).toEqual([[asha.id, 'Doses', { day: DAY, ids }]]);
  });

  test('a reminder to test sugar survives re-planning and opens the form with its timing', async () => {
    await startWith([]);
    const timing = { context: 'afterMeal', meal: 'lunch', hoursAfter: 2 };
    await remindToTest(db, profile.id, { at: Date.now() + HOUR_MS, timing });
    expect(await remindToTest(db, profile.id, { at: Date.now() + 2 * HOUR_MS, timing })).toBe(
      'set',
    );
    await openApp();
    expect(timesOn(DAY)).toEqual(['09:59']);
    const [reminder] = ringAt('09:59');
    expect(reminder.content.categoryIdentifier).toBeUndefined();
    await tap(reminder);
    expect(navigateFor).toHaveBeenCalledWith(profile.id, 'AddReading', {
      ...timing,
      type: 'glucose',
    });
  });
});

describe.each(ZONES)('in %s', (zone) => {
  beforeEach(() => travelTo(zone));
  const moveTo = async (time) => {
    await editMedicine(db, aMedicine(), { times: [{ time }] });
    await settle();
  };

  test('the plan is seven days on the wall clock, then a notice to open the app', async () => {
    await startWith();
    expect(waiting().map(wallOf)).toEqual(
      Array.from({ length: 8 }, (_, index) => `${addDays(DAY, index)}T08:00`),
    );
    expect(waiting().at(-1).content.title).toBe('Open the app to keep your reminders');
  });

  test('a taken dose that is moved later gives no second prompt today', async () => {
    await startWith();
    await tap(ringAt('08:00')[0], 'taken');
    await moveTo('09:00');
    expect(timesOn(DAY)).toEqual([]);
    expect(timesOn(addDays(DAY, 1))).toEqual(['09:00']);
    expect(await statuses()).toEqual(['taken']);
  });

  test.each(['untouched', 'snoozed'])(
    'a dose that is %s and then moved rings once',
    async (state) => {
      await startWith([aMedicine({ times: ['09:00'] })]);
      if (state === 'snoozed') await tap(ringAt('09:00')[0], 'snoozed');
      await moveTo('10:30');
      expect(timesOn(DAY)).toEqual(['10:30']);
      expect(await todays()).toHaveLength(1);
    },
  );
});

test('a dose taken in Delhi is not asked for again in London, where the clock is followed', async () => {
  travelTo('Asia/Kolkata');
  await startWith();
  await tap(ringAt('08:00')[0], 'taken');
  travelTo('Europe/London');
  AppState.addEventListener.mock.calls.findLast(([event]) => event === 'change')[1]('active');
  await settle();
  expect(localDay()).toBe(DAY);
  expect(timesOn(DAY)).toEqual([]);
  expect(timesOn(addDays(DAY, 1))).toEqual(['08:00']);
});

test('iOS gets the soonest 60 of all profiles, and each answer tops the plan up', async () => {
  const asha = aProfile({ name: 'Asha' });
  const times = (minute) => ['08', '11', '14', '17', '20'].map((hour) => `${hour}:${minute}`);
  await startWith(
    [aMedicine({ times: times('00') }), aMedicine({ profileId: asha.id, times: times('30') })],
    [aProfile(), asha],
  );
  expect(waiting()).toHaveLength(60);
  expect(timesOn(DAY)).toEqual([...times('00'), ...times('30')].sort());
  expect(waiting().at(-1).content.title).toMatch(/Open the app/);
  await tap(ringAt('08:00')[0], 'taken');
  expect(waiting()).toHaveLength(60);
});

test('a course that starts next month is announced on its first day', async () => {
  await startWith([aMedicine({ startDate: '2026-07-20', days: [3] })]);
  expect(waiting().map(wallOf)).toEqual(['2026-07-22T08:00']);
});

test('a course at the very end of the calendar does not hold up the others', async () => {
  await startWith([aMedicine(), aMedicine({ name: 'Mistyped', startDate: '9999-12-24' })]);
  expect(timesOn(DAY)).toEqual(['08:00']);
});

test.each([
  ['pausing the medicine', () => pauseMedicine(db, aMedicine())],
  ['deleting the medicine', () => deleteMedicine(db, aMedicine())],
  ['deleting the profile', () => deleteProfile(db, profile.id)],
])('%s leaves no reminder, snoozed or not', async (_, change) => {
  await startWith();
  await tap(ringAt('08:00')[0], 'snoozed');
  const [snooze] = waiting();
  await change();
  await tap(snooze, 'snoozed');
  expect(waiting()).toEqual([]);
});

test('names leave the waiting and shown reminders once a PIN is set', async () => {
  await startWith();
  ringAt('08:00');
  await givePin(db, profile);
  await settle();
  expect(waiting()).not.toEqual([]);
  expect(JSON.stringify([waiting(), [...system.shown]])).not.toMatch(/Metformin/);
});

test('the Android task is registered, and ignores what is not a reminder', async () => {
  await startWith();
  expect([...system.tasks]).toEqual([taskName]);
  await task({ data: { notification: null, data: {} } });
  await runTask({ ...waiting()[0], content: { data: {} } }, 'taken');
  await runTask(waiting()[0], 'com.apple.UNNotificationDismissActionIdentifier');
  expect(await statuses()).toEqual(['pending']);
});

test('a test reminder asks for permission, rings and tells of a refusal', async () => {
  system.permission = PERMISSIONS.unasked;
  await startWith([]);
  expect(await sendTrialReminder(db, profile.id)).toBe('set');
  expect(ringAt('08:00').map(({ content }) => content.title)).toEqual(['Test reminder']);
  system.permission = PERMISSIONS.denied;
  expect(await remindToTest(db, profile.id, { at: Date.now() + HOUR_MS, timing: {} })).toBe(
    'refused',
  );
});

describe('the warning', () => {
  async function mendWith(label) {
    await startWith();
    renderScreen(<ReminderWarning />, { db, profile });
    fireEvent.press(await screen.findByRole('button', { name: label }));
    await act(settle);
  }
  beforeEach(() => {
    Platform.OS = 'android';
    openSettings.mockClear();
  });

  test.each([
    ['denied', { permission: PERMISSIONS.denied }],
    ['switched off', { permission: PERMISSIONS.switchedOff }],
    ['blocked by channel', { channelImportance: AndroidImportance.NONE }],
  ])('links to the system settings when notifications are %s', async (_, state) => {
    Object.assign(system, state);
    await mendWith('Open system settings');
    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('asks where nobody has yet, as after a restore on a new phone', async () => {
    system.permission = PERMISSIONS.unasked;
    await mendWith('Allow notifications');
    expect(timesOn(DAY)).toEqual(['08:00']);
    expect(screen.queryByText(/Notifications are off/)).toBeNull();
  });

  test('leads to the exact-alarm page, and reminders are set meanwhile', async () => {
    mockExactAlarms.areAllowed.mockReturnValue(false);
    await mendWith('Allow exact reminders');
    expect(mockExactAlarms.openSettings).toHaveBeenCalled();
    expect(timesOn(DAY)).toEqual(['08:00']);
  });

  test('tells of a reminder that the system refused, and the others are still set', async () => {
    system.refuses = (request) => wallOf(request).startsWith(DAY);
    await mendWith('Try again');
    expect(screen.getByText(/Some reminders could not be set/)).toBeTruthy();
    expect(waiting()).toHaveLength(7);
  });
});

import {
  app,
  clockShows,
  DAY,
  firstRings,
  isSecondRing,
  openApp,
  PLATFORMS,
  ringAt,
  runTask,
  settle,
  startWith,
  statuses,
  tap,
  task,
  taskName,
  timesOn,
  todays,
  wallOf,
} from '@test/remindingPhone';

import { setNow, travelTo, ZONES } from '@test/clock';
import { givePin } from '@test/locks';
import { aProfile } from '@test/logbooks';
import { aMedicine, prescribed } from '@test/medicines';
import { PERMISSIONS, system } from '@test/stand-ins/expo-notifications';
import { AppState, Platform } from 'react-native';

import { navigateFor } from '@/app/navigateFor';
import { adherenceBetween } from '@/features/medicines/application/adherenceBetween';
import { answerDoses } from '@/features/medicines/application/answerDose';
import {
  addMedicine,
  deleteMedicine,
  editMedicine,
  pauseMedicine,
} from '@/features/medicines/application/saveMedicine';
import { doseId } from '@/features/medicines/domain/dose';
import { newDraft } from '@/features/medicines/domain/medicineDraft';
import { useActiveProfileId } from '@/features/profiles/application/activeProfile';
import { deleteProfile } from '@/features/profiles/application/deleteData';
import { usePlanning } from '@/features/reminders/application/replanReminders';
import { chooseSecondRing } from '@/features/reminders/application/secondRing';
import { sendTrialReminder } from '@/features/reminders/application/trialReminder';
import { addDays, localDay, localInstant } from '@/shared/utils/days';

const THREE = ['Aspirin', 'Metformin', 'Telmisartan'].map((name) => aMedicine({ name }));

const WAYS = [
  ['ios', 'open', tap],
  ['android', 'open', tap],
  [
    'ios',
    'killed',
    async (request, action) => {
      app.close();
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
      app.close();
      await runTask(request, action);
    },
  ],
];

describe.each(WAYS)('on %s with the app %s', (platform, _state, press) => {
  beforeEach(async () => {
    Platform.OS = platform;
    await startWith({ medicines: [] });
    const draft = { ...newDraft(DAY), name: 'Metformin', strength: '500 mg' };
    await addMedicine(app.db, app.profile.id, draft);
    await settle();
  });

  test('Taken on a reminder one minute ahead marks the dose and updates adherence', async () => {
    const [reminder] = ringAt('08:00');
    expect(reminder.content).toMatchObject({
      title: 'Metformin 500 mg',
      body: 'Test: due at 08:00 on Wed 10 Jun',
    });
    const buttons = system.categories.get(reminder.content.categoryIdentifier);
    expect(buttons.map(({ buttonTitle }) => buttonTitle)).toEqual(['Taken', 'Skipped', 'Snooze']);
    expect(buttons[0].options.opensAppToForeground).toBe(platform === 'ios');

    await press(reminder, buttons[0].identifier);
    expect(await statuses()).toEqual(['taken']);
    const week = { from: addDays(DAY, -6), to: DAY };
    expect((await adherenceBetween(app.db, app.profile.id, week, Date.now())).overall.percent).toBe(
      100,
    );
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
    expect(timesOn(DAY, system.armed())).toEqual([]);
  });
});

describe.each(WAYS)(
  'a group with one dose answered, on %s with the app %s',
  (platform, _, press) => {
    let reminder;
    beforeEach(async () => {
      Platform.OS = platform;
      await startWith({ medicines: THREE });
      [reminder] = ringAt('08:00');
      await answerDoses(app.db, [(await todays())[1]], 'skipped');
      await settle();
      expect([...system.shown.values()]).toEqual([reminder]);
    });

    test('Taken marks the others, and no second ring follows', async () => {
      await press(reminder, 'taken');
      expect(await statuses()).toEqual(['taken', 'skipped', 'taken']);
      expect(timesOn(DAY, system.armed())).toEqual([]);
    });

    test('Snooze brings one reminder for the others ten minutes later', async () => {
      await press(reminder, 'snoozed');
      expect(await statuses()).toEqual(['snoozed', 'skipped', 'snoozed']);
      expect(timesOn(DAY, system.armed())).toEqual(['08:10', '08:40']);
      expect(ringAt('08:10')[0].content.body).toBe(
        'For Wed 10 Jun. Aspirin 500 mg, Telmisartan 500 mg',
      );
    });
  },
);

describe.each(PLATFORMS)('on %s', (platform) => {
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
    await answerDoses(app.db, [(await todays())[0]], 'skipped');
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
    await startWith({
      medicines: [aMedicine(), aMedicine({ name: 'Amlodipine' })],
      profiles: [aProfile({ locked: true })],
    });
    expect(JSON.stringify(system.armed())).not.toMatch(/Metformin|Amlodipine|500 mg/);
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
    await startWith({ medicines: [medicine], profiles: [aProfile(), asha] });
    await tap(ringAt('08:00')[0]);
    expect(useActiveProfileId.getState().id).toBe(asha.id);
    const ids = doseId({ medicineId: medicine.id, day: DAY, slotId: '08:00' });
    expect(navigateFor.mock.calls).toEqual([[asha.id, 'Doses', { day: DAY, ids }]]);
  });

  test('doses that are due together share one reminder, which says how much to take', async () => {
    const withAmount = prescribed(aMedicine(), { amount: '1 tablet', food: 'after' });
    await startWith({ medicines: [withAmount, aMedicine({ name: 'Aspirin', strength: '75 mg' })] });
    expect(ringAt('08:00').map(({ content }) => [content.title, content.body])).toEqual([
      [
        'Test: 2 medicines due at 08:00',
        'For Wed 10 Jun. Aspirin 75 mg, Metformin 500 mg (1 tablet, after food)',
      ],
    ]);
  });

  test('a reminder that was swiped away rings once more, for the doses still open', async () => {
    await startWith({ medicines: THREE });
    ringAt('08:00');
    system.shown.clear();
    await answerDoses(app.db, (await todays()).slice(0, 2), 'taken');
    await settle();
    expect(ringAt('08:29')).toEqual([]);
    const again = ringAt('08:30');
    expect(again.map(({ content }) => content.title)).toEqual([
      'Not marked yet: Telmisartan 500 mg',
    ]);
    expect(timesOn(DAY, system.armed())).toEqual([]);
    await tap(again[0], 'skipped');
    expect(await statuses()).toEqual(['taken', 'taken', 'skipped']);
  });

  test('an answer to either ring takes both away', async () => {
    await startWith();
    const [first] = ringAt('08:00');
    ringAt('08:30');
    await tap(first, 'taken');
    expect(system.shown.size).toBe(0);
  });

  test('the second ring can be switched off, and on again', async () => {
    await startWith();
    await chooseSecondRing(app.db, app.profile.id, false);
    await settle();
    expect(system.armed().filter(isSecondRing)).toEqual([]);
    await chooseSecondRing(app.db, app.profile.id, true);
    await settle();
    expect(timesOn(DAY, system.armed())).toEqual(['08:00', '08:30']);
  });

  test('yesterday’s reminder names its day, and goes when the app is next used', async () => {
    await startWith({ medicines: [aMedicine({ times: ['20:00'] })] });
    const [yesterdays] = ringAt('20:00');
    const todaysOwn = ringAt('20:00', addDays(DAY, 1)).at(-1);
    expect([yesterdays, todaysOwn].map(({ content }) => content.body)).toEqual([
      'Test: due at 20:00 on Wed 10 Jun',
      'Test: due at 20:00 on Thu 11 Jun',
    ]);
    await openApp();
    expect([...system.shown.values()]).toEqual([todaysOwn]);
  });
});

describe.each(ZONES)('in %s', (zone) => {
  beforeEach(() => travelTo(zone));
  const moveTo = async (time) => {
    await editMedicine(app.db, aMedicine(), { times: [{ time }] });
    await settle();
  };

  test.each(PLATFORMS)('%s rings at 08:00 on the wall clock, day after day', async (platform) => {
    Platform.OS = platform;
    await startWith({ at: localInstant('2026-03-01', '07:59') });
    expect(firstRings().map(wallOf).slice(0, 40)).toEqual(
      Array.from({ length: 40 }, (_, index) => `${addDays('2026-03-01', index)}T08:00`),
    );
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
      await startWith({ medicines: [aMedicine({ times: ['09:00'] })] });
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

test('a course at the very end of the calendar does not hold up the others', async () => {
  await startWith({
    medicines: [aMedicine(), aMedicine({ name: 'Mistyped', startDate: '9999-12-24' })],
  });
  expect(timesOn(DAY)).toEqual(['08:00']);
});

test.each([
  ['pausing the medicine', () => pauseMedicine(app.db, aMedicine())],
  ['deleting the medicine', () => deleteMedicine(app.db, aMedicine())],
  ['deleting the profile', () => deleteProfile(app.db, app.profile.id)],
])('%s leaves no reminder, snoozed or not', async (_, change) => {
  await startWith();
  await tap(ringAt('08:00')[0], 'snoozed');
  const [snooze] = system.armed();
  await change();
  await tap(snooze, 'snoozed');
  expect(system.armed()).toEqual([]);
});

test('names leave the waiting and shown reminders once a PIN is set', async () => {
  await startWith();
  ringAt('08:00');
  await givePin(app.db, app.profile);
  await settle();
  expect(system.armed()).not.toEqual([]);
  expect(JSON.stringify([system.armed(), [...system.shown]])).not.toMatch(/Metformin/);
});

test('the Android task is registered, and ignores what is not a reminder', async () => {
  await startWith();
  expect([...system.tasks]).toEqual([taskName]);
  await task({ data: { notification: null, data: {} } });
  await runTask({ ...system.armed()[0], content: { data: {} } }, 'taken');
  await runTask(system.armed()[0], 'com.apple.UNNotificationDismissActionIdentifier');
  expect(await statuses()).toEqual(['pending']);
});

test('a sample reminder asks for permission, rings and tells of a refusal', async () => {
  system.permission = PERMISSIONS.unasked;
  await startWith({ medicines: [] });
  expect(await sendTrialReminder(app.db, app.profile.id)).toBe(true);
  expect(ringAt('08:00').map(({ content }) => content.title)).toEqual(['Sample reminder']);
  system.permission = PERMISSIONS.denied;
  expect(await sendTrialReminder(app.db, app.profile.id)).toBe(false);
});

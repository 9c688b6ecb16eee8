import {
  app,
  clockShows,
  DAY,
  exactAlarms,
  firstRings,
  isNotice,
  isSecondRing,
  openApp,
  PLATFORMS,
  ringAt,
  settle,
  startWith,
  statuses,
  tap,
  timesOn,
  todays,
  wallOf,
} from '@test/remindingPhone';

import { setNow, travelTo } from '@test/clock';
import { aProfile } from '@test/logbooks';
import { aMedicine } from '@test/medicines';
import { renderScreen } from '@test/renderScreen';
import { aRoutineTest } from '@test/routines';
import * as notifications from '@test/stand-ins/expo-notifications';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { answerDoses } from '@/features/medicines/application/answerDose';
import { doseId } from '@/features/medicines/domain/dose';
import { replanReminders } from '@/features/reminders/application/replanReminders';
import { ReminderLimits } from '@/features/reminders/ui/components/ReminderLimits';
import { ReminderWarning } from '@/features/reminders/ui/components/ReminderWarning';
import { addDays, DAY_MS, localInstant } from '@/shared/utils/days';

const { aChannel, AndroidImportance, PERMISSIONS, ringsAt, system } = notifications;
const FOUR_A_DAY = aMedicine({ times: ['08:00', '13:00', '18:00', '22:00'] });
const daysUntilNotices = () => (ringsAt(system.armed().find(isNotice)) - Date.now()) / DAY_MS;

describe.each([
  ['ios', 10, 60],
  ['android', 60, 450],
])('four dose times a day on %s', (platform, days, slots) => {
  test.each(['00:00', '07:59', '13:30', '23:59'])(
    `last ${days} days from %s, also beside a daily test`,
    async (time) => {
      Platform.OS = platform;
      const at = localInstant(DAY, time);
      await startWith({ medicines: [FOUR_A_DAY], routine: [aRoutineTest()], at });
      expect(daysUntilNotices()).toBeGreaterThanOrEqual(days);
      const within = (request) => ringsAt(request) <= at + days * DAY_MS;
      expect(
        firstRings()
          .filter(within)
          .filter((each) => each.content.categoryIdentifier),
      ).toHaveLength(4 * days);
      expect(system.mostWaiting).toBeLessThanOrEqual(slots);
    },
  );
});

test.each(PLATFORMS)('%s: an answer sets only what it changes', async (platform) => {
  Platform.OS = platform;
  await startWith({ medicines: [FOUR_A_DAY] });
  clockShows('08:05');
  system.deliver();
  system.timesScheduled = 0;
  await answerDoses(app.db, [(await todays())[0]], 'taken');
  await settle();
  expect(timesOn(DAY, system.armed())[0]).toBe('13:00');
  expect(system.timesScheduled).toBeLessThanOrEqual(platform === 'ios' ? 8 : 1);
});

test.each(PLATFORMS)('%s: a weekly medicine gets its second ring too', async (platform) => {
  Platform.OS = platform;
  await startWith({ medicines: [aMedicine({ days: [2] })] });
  expect(timesOn('2026-06-16', system.armed())).toEqual(['08:00', '08:30']);
});

test('a course that starts in three months is announced on its first day, and after it', async () => {
  await startWith({ medicines: [aMedicine({ startDate: '2026-09-20', days: [3] })] });
  const [first, second] = system.armed();
  expect([wallOf(first), wallOf(second)]).toEqual(['2026-09-23T08:00', '2026-09-24T07:59']);
  expect(second.trigger.repeats).toBe(true);
});

test('a course that ends leaves no notice behind', async () => {
  await startWith({ medicines: [aMedicine({ endDate: addDays(DAY, 6) })] });
  expect(firstRings()).toHaveLength(7);
  expect(system.armed().filter(isNotice)).toEqual([]);
});

describe('iOS', () => {
  test('reminders are time-sensitive', async () => {
    await startWith({ routine: [aRoutineTest()] });
    const once = system.armed().filter(({ trigger }) => !trigger.repeats);
    expect(new Set(once.map(({ content }) => content.interruptionLevel))).toEqual(
      new Set(['timeSensitive']),
    );
  });

  test('with the app closed, doses follow the phone to a new zone and a snooze does not', async () => {
    travelTo('Asia/Kolkata');
    await startWith();
    await tap(ringAt('08:00')[0], 'snoozed');
    app.close();
    travelTo('Europe/London');
    expect(firstRings().slice(0, 2).map(wallOf)).toEqual([`${DAY}T03:40`, '2026-06-11T08:00']);
    const reminder = ringAt('08:00', '2026-06-11').at(-1);
    await openApp();
    expect([...system.shown.values()]).toEqual([reminder]);
  });

  test('a second ring in the hour that the clocks repeat comes after its dose', async () => {
    travelTo('Europe/Berlin');
    const at = localInstant('2026-10-25', '00:00');
    await startWith({ medicines: [aMedicine({ times: ['02:45'] })], at });
    expect(system.armed().slice(0, 2).map(ringsAt)).toEqual(
      ['02:45+02:00', '02:15+01:00'].map((time) => Date.parse(`2026-10-25T${time}`)),
    );
  });

  test('says so when a week of doses leaves no room for today’s test', async () => {
    const times = ['06', '08', '10', '12', '14', '16', '18', '20', '22'].map(
      (hour) => `${hour}:00`,
    );
    await startWith({ medicines: [aMedicine({ times })], routine: [aRoutineTest()] });
    renderScreen(<ReminderLimits />, app);
    expect(screen.getByText(/can hold only 60 reminders/)).toBeTruthy();
    expect(screen.getByText(/set until Tue 16 Jun/)).toBeTruthy();
  });
});

describe('Android', () => {
  const channelsInUse = () => [...new Set(system.armed().map(({ trigger }) => trigger.channelId))];
  beforeEach(() => {
    Platform.OS = 'android';
  });

  test('rings on a new channel that vibrates, and the former one goes', async () => {
    system.channels.set('reminders', aChannel('reminders'));
    await startWith();
    expect([...system.channels.values()]).toMatchObject([
      { id: channelsInUse()[0], enableVibrate: true, importance: AndroidImportance.HIGH },
    ]);
    expect(channelsInUse()).not.toContain('reminders');
  });

  test.each([
    ['silenced', { importance: AndroidImportance.LOW }, true],
    ['left without a sound', { sound: null }, true],
    ['given another sound', { sound: 'custom' }, false],
    ['let through Do Not Disturb', { bypassDnd: true }, false],
  ])('keeps a former channel that was %s', async (_, settings, isSilent) => {
    system.channels.set('reminders', aChannel('reminders', settings));
    await startWith();
    expect([[...system.channels.keys()], channelsInUse()]).toEqual([['reminders'], ['reminders']]);
    renderScreen(<ReminderLimits />, app);
    expect(screen.queryByText(/without a sound/) !== null).toBe(isSilent);
  });

  test('a dose that was dropped during a restart still gets its second ring', async () => {
    await startWith();
    app.close();
    system.waiting.delete(firstRings()[0].identifier);
    expect(ringAt('08:30').map(isSecondRing)).toEqual([true]);
  });

  test('alarms that a force stop took are set again at the next start', async () => {
    await startWith();
    system.lostAlarms = new Set(system.waiting.keys());
    await openApp();
    expect(system.lostAlarms.size).toBe(0);
  });

  test('all are set again once exact alarms are allowed', async () => {
    exactAlarms.areAllowed.mockReturnValue(false);
    await startWith();
    exactAlarms.areAllowed.mockReturnValue(true);
    system.timesScheduled = 0;
    await replanReminders(app.db);
    expect(system.timesScheduled).toBe(system.waiting.size);
  });

  test('a new plan does not wait for the renewal at start-up, and finishes it', async () => {
    await startWith({ medicines: [FOUR_A_DAY] });
    system.lostAlarms = new Set(system.waiting.keys());
    const [dose] = await todays();
    let renewedBeforeCancelling;
    system.refuses = () => {
      if (system.lostAlarms.size === system.waiting.size) void answerDoses(app.db, [dose], 'taken');
      if (timesOn(DAY, [...system.waiting.values()])[0] !== '08:00')
        renewedBeforeCancelling ??= system.waiting.size - system.lostAlarms.size;
      return false;
    };
    await openApp();
    expect(renewedBeforeCancelling).toBeLessThan(system.waiting.size / 2);
    expect(system.armed()).toHaveLength(system.waiting.size);
  });

  test('leaves the system’s own summary of several reminders alone', async () => {
    await startWith();
    const summary = {
      identifier: 'expo-notifications://foreign',
      content: { data: {} },
      trigger: {},
    };
    system.shown.set(summary.identifier, summary);
    await openApp();
    expect(system.shown.size).toBe(1);
  });
});

describe.each(PLATFORMS)('what release 1.0.0 left on %s', (platform) => {
  const ravi = aProfile({ name: 'Ravi', locked: true });
  const medicines = [
    aMedicine(),
    aMedicine({ name: 'Aspirin' }),
    aMedicine({ profileId: ravi.id }),
  ];

  function released(medicine, day) {
    const { id: medicineId, profileId } = medicine;
    const [id, date] = [doseId({ medicineId, day, slotId: '08:00' }), localInstant(day, '08:00')];
    const subject = JSON.stringify({ kind: 'doses', profileId, day, ids: [id] });
    return {
      identifier:
        profileId === ravi.id ? `doses/${ravi.id}/${day}/08:00/${date}` : `dose/${id}/${date}`,
      content: { title: 'Released', data: { subject }, categoryIdentifier: 'dose' },
      trigger: { type: 'date', date, channelId: 'reminders' },
    };
  }

  test('stays on show and answers, while all that was waiting is replaced', async () => {
    Platform.OS = platform;
    setNow(localInstant(DAY, '07:00'));
    system.channels.set('reminders', aChannel('reminders'));
    for (const day of [DAY, addDays(DAY, 1)]) {
      for (const each of medicines)
        await notifications.scheduleNotificationAsync(released(each, day));
    }
    const showing = ringAt('08:00');
    await startWith({ medicines, profiles: [aProfile(), ravi], at: localInstant(DAY, '08:05') });
    expect([...system.shown.values()]).toEqual(showing);
    expect(JSON.stringify(system.armed())).not.toContain('Released');
    expect(timesOn(addDays(DAY, 1))).toEqual(['08:00', '08:00']);

    await tap(showing[0], 'taken');
    expect(await statuses()).toEqual(['pending', 'taken']);
    expect([...system.shown.values()]).toEqual(showing.slice(1));
  });
});

describe('the warning', () => {
  async function mendWith(label) {
    await startWith();
    renderScreen(<ReminderWarning />, app);
    fireEvent.press(await screen.findByRole('button', { name: label }));
    await act(settle);
  }
  beforeEach(() => {
    Platform.OS = 'android';
    openSettings.mockClear();
  });

  const blocked = aChannel('reminders', { importance: AndroidImportance.NONE });
  test.each([
    ['denied', { permission: PERMISSIONS.denied }],
    ['switched off', { permission: PERMISSIONS.switchedOff }],
    ['blocked on the former channel', { channels: new Map([['reminders', blocked]]) }],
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
    exactAlarms.areAllowed.mockReturnValue(false);
    await mendWith('Allow exact reminders');
    expect(exactAlarms.openSettings).toHaveBeenCalled();
    expect(timesOn(DAY)).toEqual(['08:00']);
  });

  test('tells of a reminder that the system refused, and the others are still set', async () => {
    system.refuses = (request) => wallOf(request).startsWith(DAY);
    await mendWith('Try again');
    expect(screen.getByText(/Some reminders could not be set/)).toBeTruthy();
    expect(firstRings()).toHaveLength(60);
  });
});

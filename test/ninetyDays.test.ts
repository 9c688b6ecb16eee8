import {
  app,
  isNotice,
  isSecondRing,
  openApp,
  runTask,
  settle,
  startWith,
  subjectOf,
  tap,
} from '@test/remindingPhone';

import { travelTo } from '@test/clock';
import { aProfile, aReading, seededRandom } from '@test/logbooks';
import { aMedicine, prescribed } from '@test/medicines';
import { aRoutineTest } from '@test/routines';
import { ringsAt, system } from '@test/stand-ins/expo-notifications';
import { Platform } from 'react-native';

import { answerDoses } from '@/features/medicines/application/answerDose';
import { loadDoses } from '@/features/medicines/application/loadDoses';
import { doseId } from '@/features/medicines/domain/dose';
import { readingTable } from '@/features/readings/infrastructure/readingTable';
import { usePlanning } from '@/features/reminders/application/replanReminders';
import { commit } from '@/shared/db/commit';
import { addDays, DAY_MS, localDay, localInstant, MINUTE_MS } from '@/shared/utils/days';

// The clocks go forward in Berlin on the 29th day.
const START = '2026-03-01';
const DAYS = Array.from({ length: 90 }, (_, index) => addDays(START, index));
const [asha, ravi] = [aProfile({ name: 'Asha' }), aProfile({ name: 'Ravi', locked: true })];

// Whose it is, its times, and on which of the 90 days it is taken.
const PRESCRIPTIONS = [
  [asha, { times: ['08:00', '20:00'] }],
  [asha, { times: ['08:00'] }],
  [asha, { times: ['08:00'] }],
  [asha, { times: ['08:00', '13:00', '20:00'] }],
  [asha, { times: ['22:00'] }],
  [asha, { times: ['08:00'], days: [0] }, (index) => index % 7 === 0],
  [asha, { times: ['13:00'], endDate: DAYS[9] }, (index) => index <= 9],
  [ravi, { times: ['08:00', '21:00'] }],
  [ravi, { times: ['08:00'] }],
  [ravi, { times: ['21:00'] }],
  [ravi, { times: ['21:00'], startDate: DAYS[40] }, (index) => index >= 40],
  [ravi, { times: ['08:00'], everyDays: 3 }, (index) => index % 3 === 0],
];

function household() {
  const doses = [];
  const medicines = PRESCRIPTIONS.map(([owner, { everyDays, ...fields }, isTakenOn], place) => {
    const plain = aMedicine({
      name: `Medicine ${place}`,
      profileId: owner.id,
      startDate: START,
      ...fields,
    });
    for (const day of DAYS.filter((_, index) => isTakenOn?.(index) ?? true)) {
      for (const slotId of fields.times) {
        doses.push({
          id: doseId({ medicineId: plain.id, day, slotId }),
          at: localInstant(day, slotId),
        });
      }
    }
    return everyDays ? prescribed(plain, { everyDays }) : plain;
  });
  const routine = [
    aRoutineTest({ profileId: asha.id }),
    aRoutineTest({ profileId: ravi.id, type: 'bp', times: ['19:00'], days: [1, 4] }),
  ];
  return { doses, contents: { medicines, routine, profiles: [asha, ravi] } };
}

/** Lives through the 90 days. The app is opened at 08:10 on some, and is closed otherwise. */
async function live(contents, isOpenedOn) {
  const random = seededRandom(16);
  const [rings, answeredAt] = [[], new Map()];
  function passTimeUntil(end) {
    for (let next; (next = system.armed()[0]) && ringsAt(next) <= end;) {
      jest.setSystemTime(ringsAt(next));
      rings.push(...system.deliver().map((request) => ({ ...request, at: Date.now() })));
    }
    jest.setSystemTime(end);
  }
  const noteAnswers = (ids) => ids.forEach((id) => answeredAt.set(id, Date.now()));

  async function visit(day) {
    await openApp();
    // Ravi answers on his notification, and Asha in the app, some of it ahead of time.
    const his = [...system.shown.values()].find((each) => subjectOf(each).profileId === ravi.id);
    if (his && random() < 0.7) {
      await (Platform.OS === 'ios' ? tap : runTask)(his, 'taken');
      noteAnswers(subjectOf(his).ids);
    }
    const { doses } = await loadDoses(app.db, asha.id, { from: day, to: day });
    const hers = doses.filter(() => random() < 0.6);
    await answerDoses(app.db, hers, 'taken');
    noteAnswers(hers.map(doseId));
    const fasting = aReading({ profileId: asha.id, context: 'fasting' });
    await commit(app.db, (trx) => readingTable.put(trx, [fasting]));
    await settle();
    expect(usePlanning.getState().problem).toBeUndefined();
    app.close();
  }

  await startWith({ ...contents, at: localInstant(START, '06:00') });
  app.close();
  for (const day of DAYS.filter((_, index) => isOpenedOn(index))) {
    passTimeUntil(localInstant(day, '08:10'));
    await visit(day);
  }
  passTimeUntil(localInstant(DAYS.at(-1), '23:59'));
  return { rings, answeredAt };
}

describe.each([
  ['ios', 60, 7],
  ['android', 450, 60],
])('on %s', (platform, slots, leastDays) => {
  test.each([
    ['daily', () => true],
    ['weekly', (index) => index % 7 === 0],
    ['never', () => false],
  ])(
    'a household of two is reminded for 90 days, with the app opened %s',
    async (opened, isOpenedOn) => {
      Platform.OS = platform;
      travelTo('Europe/Berlin');
      const { doses, contents } = household();
      const { rings, answeredAt } = await live(contents, isOpenedOn);
      const notices = rings.filter(isNotice).map(({ at }) => at);
      const [planEnd = Infinity] = notices;

      const timesRung = new Map(doses.map(({ id }) => [id, { first: [], second: [] }]));
      for (const ring of rings.filter((each) => subjectOf(each).kind === 'doses')) {
        for (const id of subjectOf(ring).ids) {
          timesRung.get(id)[isSecondRing(ring) ? 'second' : 'first'].push(ring.at);
        }
      }
      for (const { id, at } of doses.filter((dose) => dose.at < planEnd)) {
        const unlessAnswered = (time) => (answeredAt.get(id) < time ? [] : [time]);
        const { first, second } = timesRung.get(id);
        expect(first).toEqual(unlessAnswered(at));
        // Second rings reach less far ahead than first ones.
        if (second.length > 0 || (opened === 'daily' && platform === 'android')) {
          expect(second).toEqual(unlessAnswered(at + 30 * MINUTE_MS));
        }
      }
      expect(system.mostWaiting).toBeLessThanOrEqual(slots);

      const fastingDays = rings.filter((each) => subjectOf(each).form?.context === 'fasting');
      if (opened !== 'never') {
        expect(notices).toEqual([]);
        expect(fastingDays.map(({ at }) => localDay(at))).toEqual(DAYS);
        return;
      }
      const planDays = (planEnd - localInstant(START, '06:00')) / DAY_MS;
      expect(planDays).toBeGreaterThanOrEqual(leastDays);
      expect(rings.filter((each) => !isNotice(each) && each.at > planEnd)).toEqual([]);
      const gaps = [...notices, Date.now()]
        .slice(1)
        .map((at, index) => (at - notices[index]) / DAY_MS);
      expect(Math.max(...gaps)).toBeLessThanOrEqual(platform === 'ios' ? 8 : 4);
      expect(system.armed().length).toBeGreaterThan(0);
    },
  );
});

import { setNow, travelTo } from '@test/clock';
import { aDoseEvent, aMedicine, prescribed } from '@test/medicines';
import fc from 'fast-check';

import { mergeParts, revise } from '@/shared/records/parts';
import { addDays, DAY_MS, localDay, MINUTE_MS, toZonedTime } from '@/shared/utils/days';

import { adherenceOf } from './adherence';
import { doseName, statusOf } from './dose';
import { dosesBetween } from './dosesBetween';
import { historyFields, MOST_CHANGES, presentSchedule, schedulesOf } from './history';
import { EVERY_DAY } from './medicine';
import { MEDICINE_PARTS } from './medicineParts';
import { storedMedicineSchema } from './medicineSchema';
import { healDates } from './wrongClock';

const DAY = '2026-06-10';
const START = Date.parse(`${DAY}T00:00Z`);
const RUNS = 150;

const time = fc.constantFrom(
  ...'00:00 03:00 07:00 08:00 09:30 12:00 14:00 16:00 20:00 20:30 22:00 23:59'.split(' '),
);
const times = fc.array(
  time.map((at) => ({ time: at })),
  { minLength: 1, maxLength: 4 },
);
const edit = fc.oneof(
  { weight: 6, arbitrary: fc.record({ times }) },
  fc.record({
    strength: fc.constantFrom('250 mg', '500 mg', '1 g'),
    amount: fc.constantFrom('½', '2'),
  }),
  fc.record({ state: fc.constantFrom('paused', 'current', 'current', 'stopped') }),
  fc.record({
    times,
    days: fc.oneof(fc.constant(EVERY_DAY), fc.subarray(EVERY_DAY, { minLength: 1 })),
    everyDays: fc.constantFrom(undefined, undefined, 2, 7),
    whenNeeded: fc.constantFrom(undefined, undefined, undefined, true),
  }),
);
const step = fc.record({
  minutesLater: fc.constantFrom(0, 1, 50, 125, 300, 700, 1500),
  phone: fc.nat(1),
  action: fc.constantFrom(
    'edit',
    'edit',
    'edit',
    'answer',
    'answer',
    'sync',
    'editYearsAhead',
    'clockBehind',
    'fly',
  ),
  edit,
  which: fc.nat(3),
  zone: fc.constantFrom('UTC', 'Asia/Kolkata', 'America/Los_Angeles'),
});
const script = fc.array(step, { minLength: 2, maxLength: 14, size: 'max' });

const dosesOf = ({ medicine, events }) =>
  dosesBetween([medicine], [...events.values()], { from: DAY, to: addDays(localDay(), 6) });
const withHistory = (medicine, history) => revise(MEDICINE_PARTS, medicine, historyFields(history));
const edited = (medicine, changes) =>
  withHistory(medicine, prescribed(medicine, changes, Date.now()).history);
const healed = (medicine) => withHistory(medicine, healDates(medicine.history, Date.now()));
const minuteOf = (day, at) => Date.parse(`${day}T${at}Z`) / MINUTE_MS;

/** Each gives the phone as it is afterwards. The clock is right again by then. */
const ACTIONS = {
  edit: (phone, { edit: changes }) => ({ ...phone, medicine: edited(phone.medicine, changes) }),
  editYearsAhead(phone, { edit: changes }) {
    const now = Date.now();
    jest.setSystemTime(now + 3653 * DAY_MS);
    const misdated = prescribed(phone.medicine, changes, Date.now());
    jest.setSystemTime(now);
    return { ...phone, medicine: healed(misdated) };
  },
  clockBehind(phone) {
    const now = Date.now();
    jest.setSystemTime(now - 3653 * DAY_MS);
    const behind = healed(phone.medicine);
    jest.setSystemTime(now);
    return { ...phone, medicine: healed(behind) };
  },
  answer(phone, { which }) {
    const open = dosesOf(phone).filter(({ day, event }) => day === localDay() && !event);
    const dose = open[which % open.length];
    if (!dose) return phone;
    const { medicineId, day, slotId, dosingId } = dose;
    const actedAt = new Date().toISOString();
    const event = {
      medicineId,
      day,
      slotId,
      dosingId,
      status: 'taken',
      actedAt,
      scheduledAt: toZonedTime(dose.scheduledAt),
    };
    return { ...phone, events: new Map([...phone.events, [doseName(dose), event]]) };
  },
  sync: (phone, _, other) => ({
    medicine: mergeParts(MEDICINE_PARTS, phone.medicine, other.medicine),
    events: new Map([...other.events, ...phone.events]),
  }),
  fly: (phone) => phone,
};

/** Plays a script on two phones, and shows `check` a phone before and after each step. */
function play(steps, check = () => undefined) {
  travelTo('UTC');
  setNow(START);
  const medicine = aMedicine({ startDate: DAY, times: ['08:00', '20:00'] });
  const phones = [0, 1].map(() => ({ medicine, events: new Map() }));
  for (const each of steps) {
    jest.setSystemTime(Date.now() + each.minutesLater * MINUTE_MS);
    if (each.action === 'fly') travelTo(each.zone);
    const before = phones[each.phone];
    phones[each.phone] = ACTIONS[each.action](before, each, phones[1 - each.phone]);
    check(before, phones[each.phone], each);
  }
  return phones;
}

// The checks below work from the schedules alone, and share no code with the hand-over rules.

function timesOn({ state, startDate, everyDays, days, times: slots }, day) {
  const nth = (Date.parse(day) - Date.parse(startDate)) / DAY_MS;
  const due = everyDays ? nth % everyDays === 0 : days.includes(new Date(day).getUTCDay());
  return state === 'current' && nth >= 0 && due ? slots.map((slot) => slot.time) : [];
}

function inForceOn({ history }, day) {
  let latest = '';
  const dated = schedulesOf(history).map((schedule) => {
    latest = [latest, schedule.change.from.slice(0, 10)].sort()[1];
    return { schedule, from: latest };
  });
  return dated
    .filter(({ from }, index) => from <= day && (dated[index + 1]?.from ?? day) >= day)
    .map(({ schedule }) => schedule);
}

function shortestGap(schedule) {
  const fortnight = Array.from({ length: 16 }, (_, offset) => addDays(DAY, offset));
  const minutes = fortnight.flatMap((day) => timesOn(schedule, day).map((at) => minuteOf(day, at)));
  return Math.min(...minutes.slice(1).map((minute, index) => minute - minutes[index]));
}

/** (a) A dose that was answered or missed stays as it was. */
function expectPastKept(before, after, { action }) {
  const told = (dose) => `${doseName(dose)} ${dose.time} ${dose.strength} ${dose.amount}`;
  // A sync can bring the news that a schedule had changed before the dose was missed.
  const kept = action === 'sync' ? ['taken'] : ['taken', 'missed'];
  const past = before.filter((dose) => kept.includes(statusOf(dose, Date.now())));
  expect(after.map(told)).toEqual(expect.arrayContaining(past.map(told)));
}

/** (b) A date holds no more doses than the fullest schedule in force on it. */
function expectNoDayOverfull(medicine, doses) {
  const overfull = doses.filter(({ day, event }) => {
    const fullest = Math.max(...inForceOn(medicine, day).map((each) => timesOn(each, day).length));
    // What two phones have recorded as taken stays, whatever the number.
    return !event && doses.filter((dose) => dose.day === day).length > fullest;
  });
  expect(overfull).toEqual([]);
}

/** (c) No dose rings nearer to another than half the shortest gap, unless a schedule had them so. */
function expectDosesApart(medicine, doses) {
  const least = shortestGap(presentSchedule(medicine.history)) / 2;
  const lastChange = medicine.history
    .map(({ from }) => from.slice(0, 16))
    .sort()
    .at(-1);
  const ringing = doses.filter(
    ({ event, scheduledAt, day, time: at }) =>
      !event && scheduledAt >= Date.now() && `${day}T${at}` >= lastChange,
  );
  const prescribedSo = (...pair) =>
    pair
      .flatMap(({ day }) => inForceOn(medicine, day))
      .some((schedule) => pair.every((dose) => timesOn(schedule, dose.day).includes(dose.time)));
  const tooNear = (a, b) =>
    a !== b &&
    Math.abs(minuteOf(a.day, a.time) - minuteOf(b.day, b.time)) < least &&
    !prescribedSo(a, b);
  expect(ringing.slice(0, 8).filter((dose) => doses.some((other) => tooNear(dose, other)))).toEqual(
    [],
  );
}

/** Leaving doses out would satisfy the rest, so the new schedule must also take over. */
function expectTakenOver(medicine, doses) {
  const schedule = presentSchedule(medicine.history);
  const day = addDays(localDay(), shortestGap(schedule) > 24 * 60 ? 6 : 3);
  expect(doses.filter((dose) => dose.day === day).map((dose) => dose.time)).toEqual(
    timesOn(schedule, day),
  );
}

test('edits change only what lies ahead, and never ask for more medicine', () => {
  function check(before, after, each) {
    const doses = dosesOf(after);
    expectPastKept(dosesOf(before), doses, each);
    expectNoDayOverfull(after.medicine, doses);
    expectDosesApart(after.medicine, doses);
    expectTakenOver(after.medicine, doses);
  }
  fc.assert(
    fc.property(script, (steps) => void play(steps, check)),
    { numRuns: RUNS },
  );
});

test('(d) the order in which times were typed makes no difference', () => {
  const reversed = (each) => ({
    ...each,
    edit: each.edit.times ? { ...each.edit, times: [...each.edit.times].reverse() } : each.edit,
  });
  fc.assert(
    fc.property(script, (steps) => {
      expect(play(steps.map(reversed)).map(dosesOf)).toEqual(play(steps).map(dosesOf));
    }),
    { numRuns: RUNS / 5 },
  );
});

test('a join is the same in any order and any number of times, and passes the schema unchanged', () => {
  const join = (...medicines) => medicines.reduce((a, b) => mergeParts(MEDICINE_PARTS, a, b));
  fc.assert(
    fc.property(script, script, (first, second) => {
      const [a, b, c] = [...play(first), ...play(second)].map(({ medicine }) => medicine);
      const joined = join(a, b, c);
      expect([join(c, b, a), join(b, join(a, c), b), join(joined, a)]).toEqual([
        joined,
        joined,
        joined,
      ]);
      expect(storedMedicineSchema.parse(JSON.parse(JSON.stringify(joined)))).toEqual(joined);
    }),
    { numRuns: RUNS / 5 },
  );
});

test('a join of two full histories stays within bounds, and keeps every part', () => {
  const full = (name) => {
    const pauses = Array.from({ length: MOST_CHANGES }, (_, serial) => ({
      id: `${name}${serial}`,
      from: toZonedTime(START + serial * MINUTE_MS),
      serial,
      state: serial % 2 ? 'current' : 'paused',
    }));
    return storedMedicineSchema.parse({
      ...aMedicine(),
      history: [...aMedicine().history, ...pauses],
    });
  };
  const joined = mergeParts(MEDICINE_PARTS, full('a'), full('b'));
  expect(joined.history).toHaveLength(MOST_CHANGES + aMedicine().history.length);
  expect(storedMedicineSchema.parse(joined)).toMatchObject({
    strength: '500 mg',
    times: ['08:00'],
  });
});

test.each([
  [299, 99],
  [1, 1],
  [200, 67],
])('%i of 300 doses taken is %i%%, never a false 0 or 100', (taken, percent) => {
  const medicine = aMedicine();
  const events = Array.from({ length: taken }, (_, index) =>
    aDoseEvent(medicine, { day: addDays(DAY, index) }),
  );
  const doses = dosesBetween([medicine], events, { from: DAY, to: addDays(DAY, 299) });
  expect(adherenceOf(doses, Date.parse('2030-01-01'))).toMatchObject({ total: 300, percent });
});

import { endsTimer, movedTo, timersAfter } from './testTimer';

const at = (time) => Date.parse(`2026-03-05T${time}Z`);
const sugar = (time, timing = {}) => ({
  type: 'glucose',
  takenAt: `2026-03-05T${time}Z`,
  ...timing,
});
const BEFORE_LUNCH = sugar('12:40:50', { context: 'beforeMeal', meal: 'lunch' });
const AFTER_LUNCH = { context: 'afterMeal', meal: 'lunch' };
const [afterALow, , inTwoHours] = timersAfter(BEFORE_LUNCH, true, at('12:41'));

test.each([
  [BEFORE_LUNCH, false, '12:41', ['13:40', '14:40']],
  [BEFORE_LUNCH, true, '12:41', ['12:55', '13:40', '14:40']],
  [BEFORE_LUNCH, true, '13:40', ['14:40']],
  [sugar('07:00', { context: 'fasting' }), false, '07:00', ['08:00', '09:00']],
  [sugar('22:00', { context: 'bedtime' }), true, '22:00', ['22:15']],
  [sugar('22:00', { context: 'bedtime' }), false, '22:00', []],
  [{ ...sugar('13:00'), type: 'meal' }, false, '13:00', ['14:00', '15:00']],
  [{ ...sugar('13:00'), type: 'heartRate' }, true, '13:00', []],
])('%j, low: %s, is offered at %s the times %j', (reading, isLow, now, times) => {
  expect(timersAfter(reading, isLow, at(now)).map((timer) => timer.at)).toEqual(times.map(at));
});

test('the test after a fasting reading is the one after breakfast', () => {
  const [{ timing }] = timersAfter(sugar('07:00', { context: 'fasting' }), false, at('07:00'));
  expect(timing).toEqual({ context: 'afterMeal', meal: 'breakfast', hoursAfter: 1 });
});

test.each([
  ['the test itself', inTwoHours, sugar('14:30', AFTER_LUNCH), true],
  ['the test, done early', inTwoHours, sugar('13:10', AFTER_LUNCH), true],
  ['the 1-hour test', inTwoHours, sugar('13:40', { ...AFTER_LUNCH, hoursAfter: 1 }), false],
  ['a meter’s reading near the time', inTwoHours, sugar('14:20'), true],
  ['a check after a low in between', inTwoHours, sugar('12:55', { context: 'random' }), false],
  [
    'an earlier reading that arrives later',
    inTwoHours,
    sugar('09:00', { context: 'afterMeal' }),
    false,
  ],
  ['a second strip straight after a low', afterALow, sugar('12:42'), false],
  ['the check after a low', afterALow, sugar('12:53'), true],
  ['a pressure reading', afterALow, { ...sugar('12:55'), type: 'bp' }, false],
])('whether %s ends a timer', (_, timer, reading, ends) => {
  expect(endsTimer(reading, timer)).toBe(ends);
});

test('a timer that is moved is named by the hour only while it is near one', () => {
  const moved = (time) => movedTo(inTwoHours, time, at('13:00'));
  expect(moved('13:45')).toMatchObject({ at: at('13:45'), timing: { hoursAfter: 1 } });
  expect(moved('15:30').timing).toEqual(AFTER_LUNCH);
  expect(moved('12:59')).toBeUndefined();
  expect(movedTo(afterALow, '00:10', at('23:50')).at).toBe(Date.parse('2026-03-06T00:10Z'));
});

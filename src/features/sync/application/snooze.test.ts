import { setNow } from '@test/clock';
import { aMedicine } from '@test/medicines';
import { phonesInStep, syncInTurn } from '@test/syncingPhones';

import { answerDoses, withdrawAnswer } from '@/features/medicines/application/answerDose';
import { loadDoses } from '@/features/medicines/application/loadDoses';
import { localInstant } from '@/shared/utils/days';

const DAY = '2027-01-06';
const medicine = aMedicine();
let a, b;

const doseOn = async ({ db }) =>
  (await loadDoses(db, medicine.profileId, { from: DAY, to: DAY })).doses[0];
const onBoth = () => Promise.all([a, b].map(doseOn));

async function answer(phone, time, status) {
  setNow(localInstant(DAY, time));
  await answerDoses(phone.db, [await doseOn(phone)], status);
}

beforeEach(async () => {
  setNow(localInstant(DAY, '07:00'));
  [a, b] = (await phonesInStep({ medicines: [medicine] })).phones;
});

describe.each(['taken', 'skipped'])('a dose %s on one phone', (status) => {
  test.each([
    ['first', () => syncInTurn(a, b)],
    ['last', () => syncInTurn(b, a, b)],
  ])('outlasts later snoozes on another, when it syncs %s', async (_, sync) => {
    await answer(a, '08:01', status);
    await answer(b, '08:05', 'snoozed');
    await answer(b, '08:15', 'snoozed');
    await sync();
    expect(await onBoth()).toMatchObject([{ event: { status } }, { event: { status } }]);
  });
});

test('the later of two snoozes wins', async () => {
  await answer(a, '08:00', 'snoozed');
  await answer(a, '08:10', 'snoozed');
  await answer(b, '08:15', 'snoozed');
  await syncInTurn(b, a, b);
  const dueAt = localInstant(DAY, '08:25');
  expect(await onBoth()).toMatchObject([{ dueAt }, { dueAt }]);
});

test('a snooze after a removed answer reaches the other phone', async () => {
  await answer(a, '08:01', 'taken');
  await syncInTurn(a, b);
  await withdrawAnswer(b.db, await doseOn(b));
  await answer(b, '08:05', 'snoozed');
  await syncInTurn(b, a);
  const dueAt = localInstant(DAY, '08:15');
  expect(await onBoth()).toMatchObject([{ dueAt }, { dueAt }]);
});

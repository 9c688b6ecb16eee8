import { testLogbook } from '@test/database';
import { aReading } from '@test/logbooks';

import { describeCell, diaryAverage, diaryColumns } from '../domain/diary';
import { loadDiary } from './loadDiary';

const WEEK = { from: '2026-06-04', to: '2026-06-10' };
const pressure = (date, time, sys, dia, pulse) =>
  aReading({
    type: 'bp',
    takenAt: `2026-06-${String(date).padStart(2, '0')}T${time}:00+05:30`,
    values: { sys, dia, pulse },
  });

async function diaryOf(readings, leaveOut = true) {
  const { db, profile } = await testLogbook({ readings });
  return { ...(await loadDiary(db, profile, WEEK, leaveOut)), profile };
}

test('a week of two readings each morning and evening, first day left out, is 24 readings', async () => {
  const readings = [4, 5, 6, 7, 8, 9, 10].flatMap((date) => {
    const nerves = date === 4 ? 14 : 0;
    return [
      pressure(date, '07:00', 138 + nerves, 86),
      pressure(date, '07:02', 136 + nerves, 82),
      pressure(date, '20:00', 132 + nerves, 80),
      pressure(date, '20:02', 130 + nerves, 80),
    ];
  });
  const diary = await diaryOf(readings);
  expect(diary.figures.all.summary).toMatchObject({
    count: 24,
    numbers: { average: { amount: 134, secondAmount: 82 } },
  });
  expect(diaryColumns(diary).map(({ key }) => diaryAverage(diary, key, diary.profile))).toEqual([
    '137/84',
    '131/80',
  ]);
  expect(describeCell(diary.cells['2026-06-04'].morning, diary.profile)).toEqual([
    '152/86',
    '150/82',
  ]);
  expect((await diaryOf(readings, false)).figures.all.summary).toMatchObject({
    count: 28,
    numbers: { average: { amount: 136 } },
  });
});

test('morning is 04:00 to 11:59, afternoon 12:00 to 16:59, and evening the rest', async () => {
  const times = ['00:00', '03:59', '04:00', '11:59', '12:00', '16:59', '17:00'];
  const { cells, figures, profile } = await diaryOf(
    times.map((time, index) =>
      pressure(5, time, 120 + index, 70, index < 3 ? 60 + index : undefined),
    ),
  );
  expect(
    ['morning', 'afternoon', 'evening'].map((time) =>
      describeCell(cells['2026-06-05'][time], profile).join(' '),
    ),
  ).toEqual(['122/70 123/70', '124/70 125/70', '120/70 121/70 126/70']);
  expect(figures.parts.map(({ label, summary, pulse }) => [label, summary.count, pulse])).toEqual([
    ['Morning', 2, 62],
    ['Afternoon', 2, undefined],
    ['Evening', 3, 60.5],
  ]);
});

test('the first day is the first that was measured, and an only day is never left out', async () => {
  const late = await diaryOf([pressure(7, '08:00', 160, 95), pressure(9, '08:00', 130, 80)]);
  expect([late.leftOut, late.figures.all.summary.count]).toEqual(['2026-06-07', 1]);
  const only = await diaryOf([pressure(7, '08:00', 160, 95)]);
  expect([only.leftOut, only.figures.all.summary.count]).toEqual([undefined, 1]);
});

test('a full cell lists six readings, counts the rest and averages them all', async () => {
  const { cells, figures, profile } = await diaryOf(
    Array.from({ length: 60 }, (_, index) => pressure(5, '08:00', 100 + index, 70)),
  );
  expect(describeCell(cells['2026-06-05'].morning, profile).slice(-2)).toEqual([
    '105/70',
    '54 more',
  ]);
  expect(figures.parts[0].summary.numbers.average).toEqual({ amount: 129.5, secondAmount: 70 });
});

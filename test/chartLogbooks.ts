import { addDays, localDay, localInstant, MINUTE_MS, toZonedTime } from '@/shared/utils/days';

import { aReading, seededRandom } from './logbooks';

/** A sensor's sugar, by default every five minutes, on each of so many days up to yesterday. */
export function sensorReadings({
  days,
  perDay = 288,
  seed = 1,
  lastDay = addDays(localDay(), -1),
}) {
  const random = seededRandom(seed);
  const model = aReading({ source: 'import' });
  let drift = 0;
  return Array.from({ length: days * perDay }, (_, index) => {
    const minute = ((index % perDay) * 1440) / perDay;
    const day = addDays(lastDay, Math.floor(index / perDay) + 1 - days);
    const meals = [510, 840, 1230].reduce(
      (sum, at) => sum + Math.exp(-(((minute - at) / 80) ** 2)),
      0,
    );
    drift = drift * 0.97 + (random() - 0.5) * 18;
    return {
      ...model,
      id: `sensor-${seed}-${day}-${index % perDay}`,
      takenAt: toZonedTime(localInstant(day, '00:00') + Math.round(minute * MINUTE_MS)),
      values: { mgdl: Math.max(40, Math.round(112 + 70 * meals + drift)) },
    };
  });
}

const TIMINGS = [
  [7, 150, { context: 'fasting' }],
  [7, 150, { context: 'fasting' }],
  [14.5, 205, { context: 'afterMeal', meal: 'lunch', hoursAfter: 2 }],
  [21, 215, { context: 'afterMeal', meal: 'dinner' }],
];

/** How to make each type. `better` rises from 0 to 1 halfway through, and `noise` is about ±1. */
const MAKERS = {
  glucose({ better, noise, random, pick }) {
    const [hour, usual, timing] = pick(TIMINGS);
    const odd =
      random() < 0.02 && pick([{ mgdl: 480 }, { mgdl: 52 }, { offScale: 'HI' }, { mgdl: 64 }]);
    return {
      hour,
      ...timing,
      values: odd || { mgdl: Math.round(usual * (1 - 0.22 * better + 0.13 * noise)) },
    };
  },
  bp: ({ better, noise, random, pick }) => ({
    hour: pick([7, 7, 20, 20, 20, 7, 7, 20, 14, 1]),
    values:
      random() < 0.015
        ? pick([
            { sys: 215, dia: 125 },
            { sys: 82, dia: 52 },
          ])
        : {
            sys: Math.round(143 - 13 * better + 9 * noise),
            dia: Math.round(88 - 7 * better + 4 * noise + 3 * random()),
            pulse: random() < 0.9 ? Math.round(66 + 14 * random()) : undefined,
          },
  }),
  weight: ({ better, noise }) => ({
    hour: 7,
    values: { kg: Math.round(840 - 30 * better + 6 * noise) / 10 },
  }),
  heartRate: ({ noise }) => ({ hour: 9, values: { bpm: Math.round(74 + 16 * noise) } }),
  spo2: ({ noise }) => ({
    hour: 9,
    values: { percent: Math.min(100, Math.round(96 + 2 * noise)) },
  }),
  hba1c: ({ better, noise }) => ({
    hour: 10,
    values: { percent: Math.round(81 - 12 * better + noise) / 10 },
  }),
  cholesterol: ({ better, noise }) => ({
    hour: 10,
    values: { total: Math.round(230 - 45 * better + 8 * noise), ldl: 120, hdl: 48, trig: 160 },
  }),
  water: ({ random, pick }) => ({
    hour: pick([8, 12, 16]),
    values: { ml: 100 * Math.ceil(12 * random()) },
  }),
  steps: ({ noise }) => ({ hour: 21, values: { count: Math.round(6000 + 2500 * noise) } }),
  insulin: ({ random, pick }) =>
    random() < 0.4
      ? { hour: 22, values: { units: 24, kind: pick(['Lantus', 'Lantus', 'lantus']) } }
      : { hour: pick([12.5, 19]), values: { units: pick([4, 6, 8.5]), kind: 'NovoRapid' } },
  meal: ({ random, pick }) => ({
    ...pick([{ hour: 12.5, meal: 'lunch' }, { hour: 19, meal: 'dinner' }, { hour: 16 }]),
    values: {
      foodIds: [pick(['chapati', 'aloo-gobi'])],
      carbsG: random() < 0.9 ? 5 * Math.round(6 + 10 * random()) : undefined,
    },
  }),
};

/** One type at uneven times, with a gap of a fifth of the days, outliers, and a change for the better. */
export function unevenReadings({ type, count, days, seed = 1, lastDay = addDays(localDay(), -1) }) {
  const random = seededRandom(seed);
  const pick = (list) => list[Math.floor(random() * list.length)];
  return Array.from({ length: count }, (_, index) => {
    const place = (0.8 * (index + random())) / count;
    const along = place < 0.55 ? place : place + 0.2;
    const better = 1 / (1 + Math.exp(-25 * (along - 0.42)));
    const { hour, ...fields } = MAKERS[type]({
      better,
      noise: 2 * (random() - random()),
      random,
      pick,
    });
    const day = addDays(lastDay, Math.floor(along * days) + 1 - days);
    return aReading({
      id: `${type}-${seed}-${index}`,
      type,
      takenAt: toZonedTime(
        localInstant(day, '00:00') + Math.floor((hour * 60 + 50 * random()) * MINUTE_MS),
      ),
      note: random() < 0.06 ? pick(['Missed lunch', 'Felt dizzy, had juice']) : undefined,
      tags: random() < 0.06 ? ['ate out'] : [],
      ...fields,
    });
  }).sort((a, b) => Date.parse(a.takenAt) - Date.parse(b.takenAt));
}

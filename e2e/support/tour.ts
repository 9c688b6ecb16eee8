import { aProfile, aReading, randomReadings } from '@test/logbooks';
import { aMedicine, counted, prescribed, randomMedicines } from '@test/medicines';
import { aRoutineTest, withPlans } from '@test/routines';
import { addDays, clockOf, localDay, MINUTE_MS, toZonedTime } from '@/shared/utils/days';

import { atRest } from './activity';
import { chooseCsv } from './files';
import { fillReading } from './readings';
import { button, choice, expect, field, shown } from './test';

const readings = [
  ...randomReadings({ count: 400 }),
  aReading({ values: { mgdl: 96 }, context: 'fasting', note: 'Slept well', tags: ['exercise'] }),
];
const doses = randomMedicines({ days: 30 });
const medicineId = doses.medicines[0].id;
const inhaler = prescribed(aMedicine({ name: 'Salbutamol', strength: '100 mcg' }), {
  whenNeeded: true,
  amount: '2 puffs',
});
doses.medicines.push(counted(inhaler, 4));
// Something is due whenever the tour runs, and both of its rings have passed.
const times = [clockOf(toZonedTime(Date.now() - 35 * MINUTE_MS))];
doses.medicines.push(...['Aspirin', 'Ramipril'].map((name) => aMedicine({ name, times })));
const routine = [aRoutineTest({ type: 'weight', times }), aRoutineTest({ context: 'afterMeal' })];

export const FULL_LOGBOOK = {
  profiles: [
    aProfile(),
    aProfile({ name: 'Lakshmi Venkataraghavan', createdAt: '2021-01-01T00:00:00.000Z' }),
  ],
  readings,
  also: withPlans({ ...doses, routine }),
};

const tap = (name) => (page) => page.getByRole('button', { name }).first().click();

const DIARY =
  'Date,Time,Glucose (mg/dL),When,Weight,Evening\n2026-03-14,8:00 am,96,wakeup,71,\n2026-03-15,8:00 am,five,,,140\n';
/** Chooses a file to import, and then taps these. */
const importing =
  (...taps) =>
  async (page) => {
    await chooseCsv(page, DIARY);
    await shown(page, 'Check the columns').waitFor();
    for (const name of taps)
      await page.getByRole('button', { name }).or(choice(page, name)).click();
  };

/** Every screen, and the sheets and states that differ most: a path, then what to do there. */
export const TOUR: Record<string, [path: string, act?: (page) => Promise<unknown>]> = {
  home: ['/'],
  'ranges explained': ['/', tap(/Explain the ranges/)],
  'add sugar': [
    '/',
    (page) =>
      fillReading(page, {
        numbers: { 'Blood sugar': 45 },
        choices: ['Before meal'],
        time: '00:00',
      }),
  ],
  'add pressure': [
    '/',
    async (page) => {
      await fillReading(page, { type: 'Blood pressure', numbers: { Systolic: 70, Diastolic: 90 } });
      await button(page, 'Save').click();
    },
  ],
  'add with this reading': [
    '/',
    async (page) => {
      await fillReading(page, { numbers: { 'Blood sugar': 128 } });
      for (const [what, digits] of [
        ['carbs', '55'],
        ['insulin', '6.5'],
        ['blood pressure', '13284'],
      ]) {
        await button(page, 'Add to this reading').click();
        await button(page, `Add ${what}`).click();
        await page.keyboard.type(digits);
      }
      // The routine has put it there already.
      await field(page, 'Weight').fill('102.5');
    },
  ],
  'add a sitting': [
    '/add?type=bp',
    async (page) => {
      await page.keyboard.type('1388674');
      await button(page, 'Add another').click();
      await page.keyboard.type('200102100');
    },
  ],
  'add cholesterol': ['/add?type=cholesterol', tap('More')],
  'add foods': ['/add?type=meal', tap('Add foods')],
  'edit and delete': [`/edit?id=${readings.at(-1).id}`, tap('Delete')],
  history: ['/history'],
  'history search': ['/history', (page) => field(page, 'Search notes and tags').fill('walk')],
  'history tag filter': ['/history', tap(/^Tags: /)],
  'history dates': ['/history', tap(/^Dates: /)],
  tags: ['/tags'],
  'tags compared': ['/tags?compare=glucose'],
  'readings behind a tag': ['/tags?compare=bp', tap(/^ate out/)],
  'one tag': ['/tags', tap(/^ate out/)],
  'sugar chart': ['/charts'],
  'sugar year': ['/charts', (page) => choice(page, 'Year').click()],
  'sugar grid': ['/charts', (page) => choice(page, 'Logbook').click()],
  'grid cell': [
    '/charts',
    async (page) => {
      await choice(page, 'Logbook').click();
      await tap(/^Fasting, /)(page);
    },
  ],
  'sugar day': [
    '/charts',
    async (page) => {
      await choice(page, 'Day').click();
      await button(page, 'Previous day').click();
    },
  ],
  'chart types': ['/charts', tap(/Change type$/)],
  'chart dates': ['/charts', tap(/Change the dates$/)],
  'insulin chart': ['/charts?type=insulin', (page) => choice(page, 'Month').click()],
  'pressure chart': ['/charts?type=bp'],
  'pressure diary': ['/charts?type=bp', (page) => choice(page, 'Diary').click()],
  'chart point': ['/charts?type=bp', tap('Read Systolic point by point')],
  'medicine change': [
    '/charts',
    async (page) => {
      await choice(page, 'Year').click();
      await tap(/more changes$/)(page);
    },
  ],
  medicines: ['/medicines'],
  medicine: [`/medicine?id=${medicineId}`],
  'medicine form': [`/medicine-form?id=${medicineId}`],
  'new medicine': ['/medicine-form'],
  'medicine form in full': [
    `/medicine-form?id=${medicineId}`,
    async (page) => {
      await field(page, 'Strength').fill('850 mg');
      await choice(page, 'Every few days').click();
      await page.getByRole('checkbox', { name: 'Different amounts' }).click();
      await tap(/^Dates and supply/)(page);
    },
  ],
  'medicine when needed': [`/medicine?id=${inhaler.id}`],
  'medicine supply': [`/medicine?id=${inhaler.id}`, tap('Count again')],
  'extra dose': [`/medicine?id=${medicineId}`, tap('Record an extra dose')],
  doses: [`/doses?day=${localDay()}`],
  'past doses': [`/doses?day=${addDays(localDay(), -1)}&medicineId=${medicineId}`],
  'dose details': [`/doses?day=${addDays(localDay(), -1)}`, tap('Time and note')],
  routine: ['/routine'],
  'routine test': [`/routine-test?id=${routine[1].id}`],
  'test again': [
    '/',
    async (page) => {
      await fillReading(page, { numbers: { 'Blood sugar': 62 }, choices: ['Random'] });
      await tap(/^Remind me/)(page);
      await page.getByRole('radio', { name: /^After 15/ }).click();
      await button(page, 'Save').click();
      await tap(/Test sugar again/)(page);
    },
  ],
  reports: ['/reports'],
  export: ['/export'],
  learn: ['/learn'],
  foods: ['/learn', (page) => page.getByRole('radio', { name: /food/i }).first().click()],
  article: ['/learn', tap(/pressure/i)],
  settings: ['/settings'],
  targets: ['/targets'],
  disclaimer: ['/disclaimer'],
  profiles: ['/profiles'],
  'another’s Home': ['/profiles', tap(/^Lakshmi/)],
  'name and PIN': ['/profile'],
  'delete data': ['/delete-data'],
  backup: ['/backup'],
  restore: ['/backup', tap('Restore a backup')],
  import: ['/import'],
  'import columns': ['/import', importing()],
  'import question': ['/import', importing('Evening', 'Leave out', 'Continue')],
  'import preview': ['/import', importing('Evening', 'Leave out', 'Continue', 'kg')],
  sync: ['/sync'],
  meters: ['/meters'],
  health: ['/health'],
};

export async function settle(page) {
  await page.getByRole('heading').first().waitFor();
  // A long list keeps a spinner at its foot, out of sight.
  await expect(page.getByRole('progressbar', { name: 'Loading' }).first()).not.toBeInViewport();
  await atRest(page);
}

export async function visit(page, [path, act]) {
  await page.goto(path);
  await settle(page);
  if (!act) return;
  await act(page);
  await settle(page);
}

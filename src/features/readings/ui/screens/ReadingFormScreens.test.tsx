import { act, fireEvent, screen } from '@testing-library/react-native';
import fc from 'fast-check';

import { setNow } from '@test/clock';
import { testLogbook } from '@test/database';
import { aProfile, aReading, daysAgo } from '@test/logbooks';
import {
  box,
  currentRequest,
  drawn,
  find,
  isSaving,
  lit,
  nameOf,
  open,
  press,
  rest,
  startApp,
  type,
  until,
  words,
} from '@test/readingForm';
import { storedReadings } from '@test/storedReadings';
import { nameMoment } from '@/shared/utils/dateWords';

import { CONTEXTS } from '../../domain/reading';
import { listNewDrafts } from '../../infrastructure/draftStore';

const BOXES = {
  mgdl: 'Blood sugar',
  sys: 'Systolic',
  dia: 'Diastolic',
  kg: 'Weight',
  carbsG: 'Carbs',
  units: 'Insulin',
};
const TYPE_OF = { mgdl: 'glucose', sys: 'bp', kg: 'weight', carbsG: 'meal', units: 'insulin' };

/** The readings that a person would say the form holds, from its boxes, pills and words alone. */
function onScreen() {
  const values = Object.entries(BOXES).flatMap(([key, label]) =>
    drawn()
      .filter((node) => node.type === 'TextInput' && nameOf(node) === label && node.props.value)
      .map(({ props }) => [key, Number(props.value)]),
  );
  const { dia } = Object.fromEntries(values);
  const sitting = [...words().matchAll(/(?:First|Second|Third|Fourth|Fifth)(\d+)\/(\d+)/g)];
  const shared = {
    when: drawn()
      .map(nameOf)
      .find((name) => name?.endsWith('. Change'))
      .replace('. Change', ''),
    tags: lit('checkbox')
      .filter((name) => !name.startsWith('Remind'))
      .sort(),
  };
  const context = lit('radio').find((name) => Object.values(CONTEXTS).includes(name));
  const readings = [
    ...sitting.map(([, sys, second]) => ({ type: 'bp', numbers: [Number(sys), Number(second)] })),
    ...values
      .filter(([key]) => key !== 'dia')
      .map(([key, number]) => ({
        type: TYPE_OF[key],
        numbers: key === 'sys' ? [number, dia] : [number],
        context: key === 'mgdl' ? context : undefined,
      })),
  ];
  return {
    readings: readings.map((reading) => ({ ...reading, ...shared })),
    note: box('Note').props.value,
  };
}

const asSeen = ({ type, values, takenAt, context, tags }) => ({
  type,
  numbers: Object.keys(BOXES).flatMap((key) => values[key] ?? []),
  context: CONTEXTS[context],
  when: nameMoment(takenAt),
  tags: [...tags].sort(),
});
const sorted = (readings) =>
  readings.map((reading) => JSON.stringify(reading, Object.keys(reading).sort())).sort();

const pick = fc.constantFrom;
const number = (min, max) =>
  fc.oneof({ weight: 5, arbitrary: fc.integer({ min, max }).map(String) }, pick('', '9999'));
const STEP = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.tuple(
      pick('type'),
      pick('Blood sugar', 'Blood sugar', 'Weight', 'Carbs', 'Insulin'),
      number(60, 99),
    ),
  },
  { weight: 3, arbitrary: fc.tuple(pick('pressure'), number(100, 170), number(60, 95)) },
  fc.tuple(pick('type'), pick('Note'), pick('', 'dizzy', 'late')),
  {
    weight: 2,
    arbitrary: fc.tuple(
      pick('tap'),
      pick('Fasting', 'After meal', 'exercise', 'Add another', 'Add another', 'Start again'),
    ),
  },
  {
    weight: 2,
    arbitrary: fc.tuple(pick('add'), pick('carbs', 'insulin', 'blood pressure', 'weight')),
  },
  fc.tuple(pick('changeType'), pick('Blood sugar', 'Blood pressure', 'Insulin'), fc.boolean()),
  { weight: 4, arbitrary: fc.tuple(pick('save'), fc.boolean()) },
  fc.tuple(pick('close'), fc.boolean()),
  fc.tuple(pick('restart'), pick(0, 10, 3 * 24 * 60), fc.boolean()),
  fc.tuple(
    pick('request'),
    pick(
      { type: 'glucose', context: 'bedtime' },
      { type: 'glucose', context: 'fasting', day: '2026-03-02' },
      { type: 'bp' },
    ),
  ),
);

/** A person with the form, who remembers what was on screen at each Save. */
function person(logbook) {
  const expected = [];
  const notes = [];
  const answer = (discard) => press(discard ? 'Discard' : 'Keep editing');
  const drafts = () => listNewDrafts(logbook.db, logbook.profile.id);
  const steps = {
    type,
    tap: press,
    async pressure(sys, dia) {
      await type('Systolic', sys);
      await type('Diastolic', dia);
    },
    async add(what) {
      await press('Add to this reading');
      await press(`Add ${what}`);
    },
    async changeType(label, discard) {
      await press('More');
      await press(label);
      await answer(discard);
    },
    async save(fidgets) {
      const [seen, before] = [onScreen(), await drafts()];
      const button = screen.getByLabelText('Save');
      const note = box('Note');
      await act(async () => {
        fireEvent.press(button);
        if (fidgets)
          [() => note.props.onChangeText('touched'), () => fireEvent.press(button)].forEach(
            (touch) => touch(),
          );
      });
      await until(() => !isSaving() || find('Yes, save it'));
      await press('Yes, save it');
      await until(() => !isSaving());
      if (find('Save')) return;
      expected.push(...seen.readings);
      if (seen.note) notes.push(seen.note);
      await rest();
      expect(await drafts()).toHaveLength(before.length - 1);
    },
    async close(discard) {
      const before = await drafts();
      await press('Close');
      const discards = discard && find('Discard') !== undefined;
      await answer(discard);
      await rest();
      expect(await drafts()).toHaveLength(before.length - Number(discards));
    },
    async restart(minutes, fromHome) {
      const seen = onScreen();
      screen.unmount();
      setNow(Date.now() + minutes * 60_000 + 1);
      await rest();
      startApp(logbook);
      const [left] = await drafts();
      await open(fromHome && left ? { finish: left.id } : undefined);
      // The day is named from today, so it is the other facts that must be as they were left.
      const timeless = ({ readings, note }) => [
        note,
        readings.map(({ when, ...facts }) => [facts, when.slice(-5)]),
      ];
      if (fromHome && seen.readings.length > 0)
        expect(timeless(onScreen())).toEqual(timeless(seen));
      if (!fromHome && minutes > 60) expect(onScreen()).toEqual({ readings: [], note: '' });
    },
    async request(request) {
      const resumes = (await drafts()).some(
        (kept) => kept.request.type === request.type && kept.request.context === request.context,
      );
      const wasOpen = currentRequest() === request;
      await open(request);
      if (resumes || wasOpen) return;
      expect(onScreen()).toEqual({ readings: [], note: '' });
      expect(lit('radio')).toEqual(
        request.context ? ['Blood sugar', CONTEXTS[request.context]] : ['Blood pressure'],
      );
    },
  };
  return { steps, expected, notes };
}

test('whatever the person does, exactly what was on screen at each Save is stored, once', async () => {
  let saves = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(STEP, { minLength: 25, maxLength: 40 }), async (script) => {
      setNow('2026-03-12T07:00:00Z');
      const logbook = await testLogbook();
      const { steps, expected, notes } = person(logbook);
      const known = new Set();
      startApp(logbook);
      try {
        for (const [name, ...input] of script) {
          if (!find('Save')) await open();
          setNow(Date.now() + 1);
          await steps[name](...input);
          await rest();
          const added = (await storedReadings(logbook)).filter(({ id }) => !known.has(id));
          for (const { id } of added) known.add(id);
          saves += added.length;
          expect(sorted(added.map(asSeen))).toEqual(
            sorted(expected.splice(0).map((reading) => ({ context: undefined, ...reading }))),
          );
          expect(added.flatMap(({ note }) => note ?? [])).toEqual(notes.splice(0));
        }
      } finally {
        screen.unmount();
      }
    }),
    { numRuns: Number(process.env.FORM_RUNS ?? 15), endOnFailure: true },
  );
  expect(saves).toBeGreaterThan(20);
});

describe('the form', () => {
  async function openForm(contents = {}, request?) {
    setNow('2026-03-12T07:00:00Z');
    const logbook = await testLogbook(typeof contents === 'function' ? contents() : contents);
    startApp(logbook);
    await open(request);
    return logbook;
  }

  test('holds the banner back at the 2 of 22.5, and shows it for a 2 that stays', async () => {
    await openForm({ profiles: [aProfile({ unitGlucose: 'mmol' })] });
    for (const text of ['2', '22', '22.']) {
      await type('Blood sugar', text);
      expect(words()).not.toContain('very low');
    }
    await type('Blood sugar', '22.5');
    expect(words()).toContain('very high');
    await type('Blood sugar', '');
    await type('Blood sugar', '2');
    await until(() => words().includes('very low'));
  });

  test('never lets a food replace carbs that were typed', async () => {
    await openForm({}, { type: 'meal' });
    await type('Carbs', '60');
    await press('Add foods');
    await type('Search foods', 'dal');
    await press('Add a portion of Dal');
    await press('Done');
    expect(box('Carbs').props.value).toBe('60');
    await press(/^Use the foods’ 46 g/);
    await press('Add a portion of Dal');
    expect(box('Carbs').props.value).toBe('92');
  });

  test('gives back the typed result after a look at the other unit', async () => {
    await openForm({}, { type: 'hba1c' });
    await type('HbA1c', '47');
    const shown = [];
    for (const unit of ['mmol/mol', '%', 'mmol/mol']) {
      await press(unit);
      shown.push(box('HbA1c').props.value);
    }
    expect(shown).toEqual(['47', '47', '47']);
  });

  test('completes a tag that is ticked already, and keeps the pill of one that is unticked', async () => {
    await openForm(() => ({ readings: [aReading({ takenAt: daysAgo(1), tags: ['Walk'] })] }));
    await until(() => find('Walk'));
    await press('Walk');
    await type('Add tag', 'wa');
    await press('Walk');
    expect([lit('checkbox'), box('Add tag').props.value]).toEqual([['Walk'], '']);
    await type('Add tag', 'wedding');
    await press('Create “wedding”');
    await press('wedding');
    expect(lit('checkbox')).toEqual(['Walk']);
    await press('wedding');
    expect(lit('checkbox')).toEqual(['Walk', 'wedding']);
  });

  describe('after a meal', () => {
    const afterBreakfast = () => ({
      readings: [
        aReading({ takenAt: daysAgo(0, '05:00'), context: 'fasting', tags: ['slept badly'] }),
        aReading({
          takenAt: daysAgo(0, '05:10'),
          type: 'meal',
          meal: 'breakfast',
          values: { foodIds: ['white-rice', 'dal', 'dal'] },
          tags: ['ate out'],
        }),
      ],
    });
    const OFFERED = ['white rice', 'dal', 'slept badly', 'ate out'];
    const ticked = () => lit('checkbox').filter((name) => !name.startsWith('Remind'));

    test('ticks its foods and tags, and saves those that stay ticked', async () => {
      const logbook = await openForm(afterBreakfast, { context: 'afterMeal' });
      await until(() => words().includes('Tags from your meal at 05:10'));
      expect(ticked()).toEqual(OFFERED);
      expect(await listNewDrafts(logbook.db, logbook.profile.id)).toEqual([]);
      await press('dal');
      await press('Breakfast');
      await type('Blood sugar', '160');
      await rest();
      await press('Save');
      await until(() => !find('Save'));
      expect((await storedReadings(logbook)).at(-1)).toMatchObject({
        tags: ['white rice', 'slept badly', 'ate out'],
        foodsOffered: true,
      });
    });

    test('follows the context, the meal and the type, and keeps the person’s own tags', async () => {
      await openForm(afterBreakfast, { context: 'random' });
      await until(() => find('ate out'));
      await press('ate out');
      for (const leave of ['Bedtime', 'Dinner', 'Blood pressure']) {
        await press('Random');
        await press('After meal');
        await press('Breakfast');
        await until(() => ticked().length === OFFERED.length);
        await press(leave);
        await until(() => ticked().length === 1);
        expect([ticked(), find('white rice')]).toEqual([['ate out'], undefined]);
        if (leave === 'Dinner') await press('Dinner');
      }
    });
  });

  test('keeps nothing of a reading that is discarded for another type', async () => {
    await openForm();
    await type('Blood sugar', '143');
    await type('Note', 'old');
    setNow('2026-03-12T09:00:00Z');
    await press('Blood pressure');
    await press('Discard');
    await type('Systolic', '130');
    expect(onScreen()).toMatchObject({ readings: [{ when: 'Today, 09:00' }], note: '' });
  });
});

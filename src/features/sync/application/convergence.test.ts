import { setNow } from '@test/clock';
import { aProfile, aReading } from '@test/logbooks';
import { aDoseEvent, aMedicine } from '@test/medicines';
import { newPhone, phonesInStep } from '@test/syncingPhones';
import fc from 'fast-check';

import { editMedicine, pauseMedicine } from '@/features/medicines/application/saveMedicine';
import { READING_PARTS } from '@/features/readings/domain/readingParts';
import { renameTag } from '@/features/tags/application/changeTags';
import { stampsOf } from '@/shared/records/parts';
import { DAY_MS, MINUTE_MS } from '@/shared/utils/days';

import { chooseProfile } from './chooseProfile';
import { syncNewsFor } from './notices';

const START = Date.parse('2027-01-06T08:00Z');
const STEP_MS = 10 * MINUTE_MS;
const RUNS = 12;

const [profile, medicine] = [aProfile(), aMedicine()];
const readings = [0, 1, 2].map((index) => aReading({ tags: [`tag ${index % 2}`] }));
const doses = [5, 6, 7].map((date) => aDoseEvent(medicine, { day: `2026-03-0${date}` }));

const steps = (...actions) =>
  fc.array(
    fc.record({
      who: fc.nat(2),
      which: fc.nat(2),
      putBackTo: fc.nat(40),
      lead: fc.constantFrom(0, 3 * MINUTE_MS, -DAY_MS, 1100 * DAY_MS),
      action: fc.constantFrom(...actions),
      when: fc.constantFrom('offline', 'thenSync', 'thenLoseReply', 'duringSync'),
    }),
    { minLength: 8, maxLength: 24, size: 'max' },
  );

/** A deleted profile stays, unsynced, on a phone with unsent records. Its owner turns it on again. */
async function syncWhatWasKept(phone) {
  if ((await syncNewsFor(phone.db, profile))?.about !== 'kept') return;
  await chooseProfile(phone.db, profile, true);
  await phone.sync();
}

/** Plays the steps on three phones, lets them settle, and gives what they all hold. */
async function play(script, act, { serverIsPutBack = false } = {}) {
  setNow(START);
  const contents = { readings, medicines: [medicine], doseEvents: [doses[0]] };
  const { cloud, phones } = await phonesInStep(contents, 3);
  const copies = [];
  for (const [index, step] of script.entries()) {
    copies.push(cloud.backUp());
    if (serverIsPutBack && step.putBackTo < 12) copies[step.putBackTo % copies.length]();
    const phone = phones[step.who];
    cloud.phoneLead = step.lead;
    setNow(START + (index + 1) * STEP_MS + step.lead);
    if (step.when === 'duringSync') cloud.beforeReply = () => act(phone, step, index);
    else await act(phone, step, index);
    if (step.when === 'thenLoseReply') {
      cloud.loseNextReply();
      await expect(phone.sync()).rejects.toThrow('not be reached');
    } else if (step.when !== 'offline') await phone.sync();
    await syncWhatWasKept(phone);
  }
  cloud.phoneLead = 0;
  for (const [turn, phone] of [...phones, ...phones, ...phones].entries()) {
    setNow(START + (script.length + 1 + turn) * STEP_MS);
    await phone.sync();
    await syncWhatWasKept(phone);
  }

  const newcomer = await newPhone({ profiles: [] });
  await newcomer.signIn();
  const settled = await newcomer.contents();
  for (const phone of phones) expect(await phone.contents()).toEqual(settled);
  for (const phone of [...phones, newcomer]) await phone.db.destroy();
  return { cloud, settled };
}

/** The versions with the highest stamp, one from the future counting from when it first arrived. */
function highestStamped(versions, part, requests) {
  const stampOf = (version) => stampsOf(READING_PARTS, version)[part];
  const timeOf = (version) => {
    const claimed = Date.parse(stampOf(version));
    if (claimed < START + 100 * DAY_MS) return claimed;
    const sent = (other) => other.id === version.id && stampOf(other) === stampOf(version);
    return requests.find((request) => request.readings.some(sent))?.now ?? 0;
  };
  const highest = Math.max(...versions.map(timeOf));
  return versions.filter((version) => timeOf(version) === highest);
}

test('three phones end equal, each reading holding its highest-stamped edit', async () => {
  const property = fc.asyncProperty(steps('edit', 'delete', 'renameTag'), async (script) => {
    const made = [...readings];
    const { cloud, settled } = await play(script, async (phone, { action, which }, index) => {
      const reading = await phone.find('readings', readings[which]);
      if (action === 'edit' || reading.deleted) {
        await phone.edit('readings', readings[which], { values: { mgdl: 200 + index } });
      } else if (action === 'delete') await phone.remove('readings', reading);
      else await renameTag(phone.db, profile, reading.tags[0], `renamed ${index}`);
      for (const each of readings) made.push(await phone.find('readings', each));
    });

    for (const { id } of readings) {
      const versions = made.filter((version) => version.id === id);
      const held = settled.readings.find((reading) => reading.id === id);
      const winners = (part) => highestStamped(versions, part, cloud.requests);
      expect(winners('main').map(({ values }) => values)).toContainEqual(held?.values);
      // A marker keeps no tags, so only a reading that was never deleted has all its tag edits.
      if (versions.some(({ deleted }) => deleted)) continue;
      expect(winners('tags').map(({ tags }) => tags)).toContainEqual(held.tags);
    }
  });
  await fc.assert(property, { numRuns: RUNS });
});

test('three phones end equal when parents are deleted and brought back too', async () => {
  const actions = [
    'add',
    'answer',
    'deleteProfile',
    'deleteMedicine',
    'editProfile',
    'editMedicine',
  ];
  const property = fc.asyncProperty(steps(...actions), async (script) => {
    await play(script, async (phone, { action, which }, index) => {
      const isLive = async (kind, record) => (await phone.find(kind, record))?.deleted === false;
      const write = async (kind, record, changes) =>
        (await phone.find(kind, record))
          ? phone.edit(kind, record, changes)
          : phone.put(kind, record);
      const name = `Name ${index}`;
      if (!(await isLive('profiles', profile))) await write('profiles', profile);
      else if (action === 'deleteProfile') await phone.remove('profiles', profile);
      else if (action === 'editProfile') await write('profiles', profile, { name });
      else if (action === 'add') await phone.put('readings', aReading({ id: `added-${index}` }));
      else if (!(await isLive('medicines', medicine))) await write('medicines', medicine);
      else if (action === 'deleteMedicine') await phone.remove('medicines', medicine);
      else if (action === 'editMedicine') await write('medicines', medicine, { name });
      else await write('doseEvents', doses[which], { status: 'skipped' });
    });
  });
  await fc.assert(property, { numRuns: RUNS });
});

/** Each writes one part. `index` makes every edit differ from all others. */
const EDITS = {
  value: (index) => ['readings', readings[0], { values: { mgdl: 200 + index } }],
  note: (index) => ['readings', readings[0], { note: `note ${index}` }],
  tags: (index) => ['readings', readings[0], { tags: [`tag ${index + 2}`] }],
  name: (index) => ['profiles', profile, { name: `Name ${index}` }],
  targets: (index) => [
    'profiles',
    profile,
    { targets: { ...profile.targets, sysMax: 121 + index } },
  ],
  pounds: () => ['profiles', profile, { unitWeight: 'lb' }],
  mmol: () => ['profiles', profile, { unitGlucose: 'mmol' }],
};

test.each([false, true])(
  'edits to different parts all survive (server put back to older copies: %s)',
  async (serverIsPutBack) => {
    const actions = [...Object.keys(EDITS), 'add', 'delete', 'renameMedicine', 'pause'];
    const property = fc.asyncProperty(steps(...actions), async (anyClocks) => {
      // With true clocks the last edit of a part is the one that must win.
      const script = anyClocks.map((step) => ({ ...step, lead: 0 }));
      const wanted = { profiles: {}, readings: {}, medicines: {} };
      const ids = new Set(readings.map(({ id }) => id));
      async function act(phone, { action }, index) {
        if (action === 'add') {
          await phone.put('readings', aReading({ id: `added-${index}` }));
          ids.add(`added-${index}`);
        } else if (action === 'delete') {
          await phone.remove('readings', readings[1]);
          ids.delete(readings[1].id);
        } else if (action === 'renameMedicine') {
          await editMedicine(phone.db, medicine, { name: `Medicine ${index}` });
          wanted.medicines.name = `Medicine ${index}`;
        } else if (action === 'pause') {
          await pauseMedicine(phone.db, medicine);
          wanted.medicines.active = false;
        } else {
          const [kind, record, changes] = EDITS[action](index);
          await phone.edit(kind, record, changes);
          Object.assign(wanted[kind], changes);
        }
      }
      const { settled } = await play(script, act, { serverIsPutBack });

      expect(new Set(settled.readings.map(({ id }) => id))).toEqual(ids);
      expect(settled.readings.find(({ id }) => id === readings[0].id)).toMatchObject(
        wanted.readings,
      );
      expect(settled.profiles).toMatchObject([wanted.profiles]);
      expect(settled.medicines).toMatchObject([wanted.medicines]);
      expect(settled.doseEvents).toHaveLength(1);
    });
    await fc.assert(property, { numRuns: RUNS });
  },
);

import { setNow } from '@test/clock';
import { aProfile, aReading } from '@test/logbooks';
import { aDoseEvent, aMedicine } from '@test/medicines';
import { newPhone, phonesInStep } from '@test/syncingPhones';
import fc from 'fast-check';

import { renameTag } from '@/features/tags/application/changeTags';
import { DAY_MS, MINUTE_MS } from '@/shared/utils/days';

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
      lead: fc.constantFrom(0, 3 * MINUTE_MS, -DAY_MS, 1100 * DAY_MS),
      action: fc.constantFrom(...actions),
      when: fc.constantFrom('offline', 'thenSync', 'thenLoseReply', 'duringSync'),
    }),
    { minLength: 8, maxLength: 24, size: 'max' },
  );

/** Plays the steps on three phones, lets them settle, and gives what they all hold. */
async function play(script, act) {
  setNow(START);
  const contents = { readings, medicines: [medicine], doseEvents: [doses[0]] };
  const { cloud, phones } = await phonesInStep(contents, 3);
  for (const [index, step] of script.entries()) {
    const phone = phones[step.who];
    cloud.phoneLead = step.lead;
    setNow(START + (index + 1) * STEP_MS + step.lead);
    if (step.when === 'duringSync') cloud.beforeReply = () => act(phone, step, index);
    else await act(phone, step, index);
    if (step.when === 'thenLoseReply') {
      cloud.loseNextReply();
      await expect(phone.sync()).rejects.toThrow('not be reached');
    } else if (step.when !== 'offline') await phone.sync();
  }
  cloud.phoneLead = 0;
  for (const [turn, phone] of [...phones, ...phones, ...phones].entries()) {
    setNow(START + (script.length + 1 + turn) * STEP_MS);
    await phone.sync();
  }

  const newcomer = await newPhone({ profiles: [] });
  await newcomer.signIn();
  const settled = await newcomer.contents();
  for (const phone of phones) expect(await phone.contents()).toEqual(settled);
  for (const phone of [...phones, newcomer]) await phone.db.destroy();
  return { cloud, settled };
}

/** The versions with the highest stamp, one from the future counting from when it first arrived. */
function highestStamped(versions, field, requests) {
  const timeOf = (version) => {
    const claimed = Date.parse(version[field]);
    if (claimed < START + 100 * DAY_MS) return claimed;
    const sent = ({ id, [field]: stamp }) => id === version.id && stamp === version[field];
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
      const winners = (field) => highestStamped(versions, field, cloud.requests);
      expect(winners('updatedAt').map(({ values }) => values)).toContainEqual(held?.values);
      // A marker keeps no tags, so only a reading that was never deleted has all its tag edits.
      if (versions.some(({ deleted }) => deleted)) continue;
      expect(winners('tagsUpdatedAt').map(({ tags }) => tags)).toContainEqual(held.tags);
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

import { commit } from '@/shared/db/commit';
import type { Db, Trx } from '@/shared/db/tables';
import { newId } from '@/shared/records/newId';
import { revise } from '@/shared/records/parts';
import { isLive, markDeleted, nextStamp } from '@/shared/records/record';
import { checked } from '@/shared/records/schemas';
import { localDay, toZonedTime } from '@/shared/utils/days';
import { Refusal } from '@/shared/utils/errors';

import {
  faultsOf,
  hasEnded,
  missingFrom,
  testedKey,
  type RoutineTest,
  type TestPlan,
} from '../domain/routineTest';
import { routineTestSchema } from '../domain/routineTestSchema';
import { listRoutine, routineTable } from '../infrastructure/routineTable';

async function store(trx: Trx, test: RoutineTest): Promise<void> {
  const [fault] = Object.values(faultsOf(test, localDay()));
  if (fault) throw new Refusal(fault);
  await routineTable.put(trx, [checked(routineTestSchema, test)]);
}

/** It takes the place of a test of the same thing that has ended. */
async function add(trx: Trx, profileId: string, plan: TestPlan): Promise<void> {
  const ended = (await listRoutine(trx, profileId)).filter(
    (test) => testedKey(test) === testedKey(plan) && hasEnded(test, localDay()),
  );
  await routineTable.put(trx, ended.map(markDeleted));
  const made = { id: newId(), profileId, setAt: toZonedTime(Date.now()), updatedAt: nextStamp() };
  await store(trx, { ...plan, ...made, deleted: false });
}

export const addTest = (db: Db, profileId: string, plan: TestPlan): Promise<void> =>
  commit(db, (trx) => add(trx, profileId, plan));

/** Adds those of a starting point's tests that the routine lacks, so a second tap adds nothing. */
export function addMissingTests(
  db: Db,
  profileId: string,
  tests: readonly TestPlan[],
): Promise<void> {
  return commit(db, async (trx) => {
    const missing = missingFrom(await listRoutine(trx, profileId), tests, localDay());
    for (const plan of missing) await add(trx, profileId, plan);
  });
}

export function editTest(db: Db, id: string, changes: Partial<TestPlan>): Promise<void> {
  return commit(db, async (trx) => {
    const stored = (await routineTable.find(trx, [id])).get(id);
    if (!isLive(stored)) throw new Refusal('This test has been removed from the routine.');
    const startsAfresh = changes.times !== undefined || hasEnded(stored, localDay());
    const setAt = startsAfresh ? toZonedTime(Date.now()) : stored.setAt;
    await store(trx, revise({}, stored, { ...changes, setAt }));
  });
}

export function removeTest(db: Db, id: string): Promise<void> {
  return commit(db, async (trx) => {
    const stored = (await routineTable.find(trx, [id])).get(id);
    if (isLive(stored)) await routineTable.put(trx, [markDeleted(stored)]);
  });
}

import { EVERY_DAY } from '@/features/medicines/domain/medicine';
import type { RoutineTest } from '@/features/routine/domain/routineTest';
import { routineTestSchema } from '@/features/routine/domain/routineTestSchema';
import { routineTable } from '@/features/routine/infrastructure/routineTable';
import { derivedId } from '@/shared/records/derivedId';

import { aProfile } from './logbooks';
import { withMedicines } from './medicines';

/** By default fasting sugar for `aProfile()`, at 07:00 every day since 2020. */
export const aRoutineTest = (fields: Partial<RoutineTest> = {}): RoutineTest =>
  routineTestSchema.parse({
    id: derivedId('routine', JSON.stringify(fields)),
    profileId: aProfile().id,
    type: 'glucose',
    context: 'fasting',
    times: ['07:00'],
    days: EVERY_DAY,
    setAt: '2020-01-01T00:00:00.000Z',
    updatedAt: '2020-01-01T00:00:00.000Z',
    ...fields,
  });

/** For `testLogbook({ also: withPlans({ routine, medicines, doseEvents }) })`. */
export const withPlans =
  ({ routine = [], medicines = [], doseEvents = [] }) =>
  async (trx) => {
    await withMedicines({ medicines, doseEvents })(trx);
    await routineTable.put(trx, routine);
  };

import type { Db } from '@/shared/db/tables';
import { confirm } from '@/shared/ui/confirm';
import { showMessage } from '@/shared/ui/snackbar';
import { nameTimeFrom } from '@/shared/utils/dateWords';
import { localDay, MINUTE_MS } from '@/shared/utils/days';

import { answerDoses, undoAnswers, type GivenAnswer } from '../application/answerDose';
import { loadLastTaken } from '../application/loadMedicine';
import { recordExtraDose } from '../application/recordDose';
import { isEarly, type Answer, type Dose } from '../domain/dose';
import type { CurrentMedicine } from '../domain/medicine';
import { nameDose } from '../domain/wording';
import { ANSWER_MESSAGES } from './statusLooks';

const JUST_TAKEN_MS = 15 * MINUTE_MS;

export function offerUndo(db: Db, text: string, given: GivenAnswer[]): void {
  if (given.length > 0) showMessage(text, { label: 'Undo', run: () => undoAnswers(db, given) });
}

/** Asks before an answer that comes more than two hours early. */
export async function confirmIfEarly(doses: readonly Dose[], answer: Answer): Promise<boolean> {
  const [first, ...others] = doses.filter((dose) => isEarly(dose, Date.now()));
  if (!first) return true;
  const subject =
    others.length > 0 ? `${others.length + 1} of these medicines are` : `${nameDose(first)} is`;
  return confirm({
    title: 'This is not due yet',
    message: `${subject} not due until ${nameTimeFrom(localDay(), `${first.day}T${first.time}`)}. If you mark it now, you will not be reminded at that time.`,
    action: `Mark ${answer} now`,
  });
}

/** Answers doses in one step, which one Undo takes back. */
export async function answerWithUndo(
  db: Db,
  doses: readonly Dose[],
  answer: Answer,
): Promise<void> {
  if (!(await confirmIfEarly(doses, answer))) return;
  offerUndo(db, ANSWER_MESSAGES[answer], await answerDoses(db, doses, answer));
}

/** Records the usual amount as taken now. It asks first if one was recorded a moment ago. */
export async function takeOneNow(db: Db, medicine: CurrentMedicine): Promise<void> {
  const last = await loadLastTaken(db, medicine);
  if (last && Math.abs(Date.now() - Date.parse(last)) < JUST_TAKEN_MS) {
    const message = `A dose of ${medicine.name} is already recorded at ${nameTimeFrom(localDay(), last)}.`;
    if (!(await confirm({ title: 'Record another dose?', message, action: 'Record another' })))
      return;
  }
  offerUndo(db, `${medicine.name} recorded`, [await recordExtraDose(db, medicine)]);
}

/** A refusal whose message was written for the person. */
export class Refusal extends Error {}

const detailOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);

export const isStorageFault = (error: unknown): boolean =>
  /disk is full|disk I\/O|quota|no space/i.test(detailOf(error));

/** SQLite's words for a file that it cannot make sense of. */
export const isDamage = (error: unknown): boolean =>
  /disk image is malformed|malformed database schema|is not a database/.test(detailOf(error));

const UNFORESEEN =
  'Something went wrong. Try again, and if it keeps happening, close the app and open it again.';

/** Words any failure for the screen. A library's own words go only to the log. */
export function explainError(error: unknown, unforeseen = UNFORESEEN): string {
  if (error instanceof Refusal) return error.message;
  if (isStorageFault(error)) {
    return 'The phone’s storage is full or is not working. Free some space and try again.';
  }
  if (isDamage(error)) return 'Part of the file that holds your logbook can no longer be read.';
  console.warn(error);
  return unforeseen;
}

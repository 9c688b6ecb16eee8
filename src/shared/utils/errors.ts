/** A refusal whose message was written for the person. */
export class Refusal extends Error {}

/** Words any failure for the screen. */
export function explainError(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  const detail = error instanceof Error ? error.message : String(error);
  if (/disk is full|disk I\/O|quota|no space/i.test(detail)) {
    return 'The phone’s storage is full or cannot be written to. Free some space and try again.';
  }
  return `Something went wrong. Please try again. (${detail})`;
}

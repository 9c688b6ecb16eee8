import type { z } from 'zod';

const SUBJECTS: Partial<Record<string, string>> = { string: 'text', array: 'list' };

const plainIssue: z.core.$ZodErrorMap = (issue) => {
  if (issue.input === undefined) return 'A value is missing';
  if (issue.code === 'too_big' || issue.code === 'too_small') {
    const over = issue.code === 'too_big';
    const subject = SUBJECTS[issue.origin];
    return subject
      ? `The ${subject} is too ${over ? 'long' : 'short'}`
      : `The number is too ${over ? 'large' : 'small'}`;
  }
  return issue.code === 'invalid_format' && /date|time/.test(issue.format)
    ? 'The date or time cannot be read'
    : 'The app cannot read this value';
};

/** `safeParse`, with plain words wherever the schema has none of its own. */
export const parsePlainly = <Value>(
  schema: z.ZodType<Value>,
  input: unknown,
): z.ZodSafeParseResult<Value> => schema.safeParse(input, { error: plainIssue });

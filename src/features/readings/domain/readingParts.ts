import type { Parts } from '@/shared/records/parts';

import type { Reading } from './reading';

/** The main part is the measurement: its values, time and context. */
export const READING_PARTS: Parts<Reading> = {
  note: { fields: ['note'] },
  tags: { fields: ['tags'] },
};

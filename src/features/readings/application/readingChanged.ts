import { createSignal } from '@/shared/utils/signal';

import type { Reading } from '../domain/reading';

/**
 * Fires after a person adds (no `before`), edits or deletes (no `after`) one reading, or undoes
 * a deletion. Imports, restores and sync do not fire it.
 */
export const readingChanged = createSignal<{ before?: Reading; after?: Reading }>();

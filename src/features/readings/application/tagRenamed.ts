import { createSignal } from '@/shared/utils/signal';

import type { Renaming } from '../domain/tagFilter';

/** Fires after a person renames or merges a tag, or undoes that, so that a filter can follow. */
export const tagRenamed = createSignal<Renaming>();

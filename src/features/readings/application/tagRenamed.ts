import { createSignal } from '@/shared/utils/signal';

/** Fires after a person renames or merges a tag, so that a filter on it can follow. */
export const tagRenamed = createSignal<{ from: string; to: string }>();

/** Reports how far long work has come. */
export type OnProgress = (done: number, total: number) => void;

export const BATCH_SIZE = 2000;

export function batchesOf<Item>(items: readonly Item[], size: number = BATCH_SIZE): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/** Gives the screen a turn in the middle of long work. */
export const letScreenDraw = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

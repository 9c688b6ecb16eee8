/** JSON with sorted keys, so that equal data gives equal text on every phone and server. */
export function canonicalJson(value: unknown): string | undefined {
  return JSON.stringify(value, (_, inner: unknown) =>
    inner && typeof inner === 'object' && !Array.isArray(inner)
      ? Object.fromEntries(Object.entries(inner).sort(([a], [b]) => (a < b ? -1 : 1)))
      : inner,
  );
}

/** Whether two values of plain data are equal. A field that is `undefined` counts as absent. */
export function sameData(a: unknown, b: unknown): boolean {
  if (Object.is(a, b)) return true;
  if (!a || !b || typeof a !== 'object' || typeof b !== 'object') return a === b;
  if (Array.isArray(a) !== Array.isArray(b)) return false;
  const [ofA, ofB] = [a, b] as [Record<string, unknown>, Record<string, unknown>];
  for (const key in ofA) {
    if (!sameData(ofA[key], Object.hasOwn(ofB, key) ? ofB[key] : undefined)) return false;
  }
  for (const key in ofB) if (ofB[key] !== undefined && !Object.hasOwn(ofA, key)) return false;
  return true;
}

/** The fields of `edited` that differ from `opened`, with `undefined` for one that was cleared. */
export function changedFields<Fields extends object>(
  opened: Fields,
  edited: Fields,
): Partial<Fields> {
  const keys = Object.keys({ ...opened, ...edited }) as (keyof Fields)[];
  const changes: Partial<Fields> = {};
  for (const key of keys) if (!sameData(opened[key], edited[key])) changes[key] = edited[key];
  return changes;
}

/** JSON with sorted keys, so that equal data gives equal text on every phone and server. */
export function canonicalJson(value: unknown): string | undefined {
  return JSON.stringify(value, (_, inner: unknown) =>
    inner && typeof inner === 'object' && !Array.isArray(inner)
      ? Object.fromEntries(Object.entries(inner).sort(([a], [b]) => (a < b ? -1 : 1)))
      : inner,
  );
}

export const sameData = (a: unknown, b: unknown): boolean => canonicalJson(a) === canonicalJson(b);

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

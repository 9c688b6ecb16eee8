/** A chosen file with these contents. */
export function fileOf(contents: string | Uint8Array) {
  const bytes = Buffer.from(contents);
  return { size: bytes.length, read: async (start, end) => bytes.subarray(start, end) };
}

/** A file that repeats `filler` between its two ends, and takes no memory. It counts what is read. */
export function longFile(head: string, filler: string, times: number, tail = '') {
  const [first, unit, last] = [head, filler, tail].map((text) => Buffer.from(text));
  const tailAt = first.length + unit.length * times;
  const file = {
    size: tailAt + last.length,
    bytesRead: 0,
    async read(start, end) {
      file.bytesRead += end - start;
      const [from, to] = [Math.max(start, first.length), Math.min(end, tailAt)];
      const shift = (from - first.length) % unit.length;
      return Buffer.concat([
        first.subarray(start, end),
        Buffer.alloc(Math.max(0, to - from) + shift, unit).subarray(shift),
        last.subarray(Math.max(0, start - tailAt), Math.max(0, end - tailAt)),
      ]);
    },
  };
  return file;
}

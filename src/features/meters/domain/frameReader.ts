import { roundTo } from '@/shared/utils/numbers';

/** A meter's clock, which knows no time zone: `2026-08-11T18:31:00`. */
export type WallTime = string;

export const hasBit = (bits: number, position: number): boolean => (bits & (1 << position)) !== 0;

const SPECIAL_SFLOATS: Record<number, number> = {
  0x07fe: Infinity,
  0x07ff: NaN,
  0x0800: NaN,
  0x0801: NaN,
  0x0802: -Infinity,
};

const signed = (value: number, bits: number): number => (value << (32 - bits)) >> (32 - bits);

/** IEEE 11073's 16-bit float, times a power of ten. */
export function sfloat(word: number, power: number = 0): number {
  const exponent = signed(word >> 12, 4) + power;
  return (
    SPECIAL_SFLOATS[word] ?? roundTo(signed(word, 12) * 10 ** exponent, Math.max(0, -exponent))
  );
}

export const shiftWallTime = (time: WallTime, milliseconds: number): WallTime =>
  new Date(Date.parse(`${time}Z`) + milliseconds).toISOString().slice(0, 19);

/** Undefined for the year 0 of a clock that was never set, and for a date that does not exist. */
function wallTimeOf(year: number, rest: number[]): WallTime | undefined {
  const [month, day, hour, minute, second] = rest.map((part) => String(part).padStart(2, '0'));
  const time = `${year}-${month}-${day}T${hour}:${minute}:${second}`;
  const exists = year >= 1900 && year < 9999 && !Number.isNaN(Date.parse(`${time}Z`));
  return exists && shiftWallTime(time, 0) === time ? time : undefined;
}

interface FieldReader {
  byte(): number;
  word(): number;
  signedWord(): number;
  time(): WallTime | undefined;
  skip(count: number): void;
}

/** Reads little-endian fields in order. A frame that ends too soon gives undefined. */
export function readFrame<Frame>(
  bytes: Uint8Array,
  readFields: (read: FieldReader) => Frame,
): Frame | undefined {
  let position = 0;
  const byte = (): number => bytes[position++] ?? 0;
  const word = (): number => byte() | (byte() << 8);
  const frame = readFields({
    byte,
    word,
    signedWord: () => signed(word(), 16),
    time: () => wallTimeOf(word(), Array.from({ length: 5 }, byte)),
    skip: (count) => void (position += count),
  });
  return position <= bytes.length ? frame : undefined;
}

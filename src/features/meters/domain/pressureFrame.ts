import { toZonedTime } from '@/shared/utils/days';

import { hasBit, readFrame, sfloat, type WallTime } from './frameReader';

/** Blood Pressure Measurement (2A35). A number that the cuff could not measure is NaN. */
export interface PressureFrame {
  unit: 'mmHg' | 'kPa';
  sys: number;
  dia: number;
  /** A cuff without a clock stores nothing, and sends only what it has just measured. */
  hasClock: boolean;
  time?: WallTime;
  pulse?: number;
  user?: number;
  status?: number;
}

const UNKNOWN_USER = 255;

/**
 * Beurer sends pulse and status big-endian, with a user byte between them that no flag announces.
 * The extra byte and the empty high byte of the pulse give it away, whatever the cuff is called.
 */
const isBeurerLayout = (bytes: Uint8Array): boolean =>
  ((bytes[0] ?? 0) & 0b11110) === 0b10110 && bytes.length === 19 && bytes[14] === 0;

export function decodePressure(bytes: Uint8Array): PressureFrame | undefined {
  const beurer = isBeurerLayout(bytes);
  return readFrame(bytes, (read) => {
    const word = beurer ? (): number => (read.byte() << 8) | read.byte() : read.word;
    const flags = read.byte();
    const sys = sfloat(read.word());
    const dia = sfloat(read.word());
    read.skip(2); // The mean pressure.
    const hasClock = hasBit(flags, 1);
    const time = hasClock ? read.time() : undefined;
    const pulse = hasBit(flags, 2) ? sfloat(word()) : undefined;
    const user = hasBit(flags, 3) || beurer ? read.byte() : UNKNOWN_USER;
    return {
      unit: hasBit(flags, 0) ? 'kPa' : 'mmHg',
      sys,
      dia,
      hasClock,
      time,
      pulse,
      user: user === UNKNOWN_USER ? undefined : user,
      status: hasBit(flags, 4) ? word() : undefined,
    };
  });
}

/** Date Time (2A08), for a cuff whose clock only a phone can set. */
export function encodeClock(now: number): Uint8Array {
  const [year = 0, ...monthToSecond] = toZonedTime(now).split(/\D/, 6).map(Number);
  return Uint8Array.of(year & 0xff, year >> 8, ...monthToSecond);
}

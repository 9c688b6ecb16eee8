import type { SugarUnit } from '@/features/profiles/domain/profile';
import { MINUTE_MS } from '@/shared/utils/days';

import { hasBit, readFrame, sfloat, shiftWallTime, type WallTime } from './frameReader';

interface Sample {
  unit: SugarUnit;
  /** Infinite for HI and LO, NaN where the test failed. */
  value: number;
  type: number;
  location: number;
}

/** Glucose Measurement (2A18). */
export interface SugarFrame {
  sequence: number;
  /** The meter's base time with its offset added. */
  time?: WallTime;
  sample?: Sample;
  status?: number;
  contextFollows: boolean;
}

/** Glucose Measurement Context (2A34). */
export interface ContextFrame {
  sequence: number;
  meal?: number;
}

function sampleOf(molar: boolean, concentration: number, origin: number): Sample {
  return {
    // The wire carries mol/L or kg/L, whichever unit the meter shows.
    unit: molar ? 'mmol' : 'mgdl',
    value: sfloat(concentration, molar ? 3 : 5),
    type: origin & 0x0f,
    location: origin >> 4,
  };
}

export function decodeSugar(bytes: Uint8Array): SugarFrame | undefined {
  return readFrame(bytes, (read) => {
    const flags = read.byte();
    const sequence = read.word();
    const baseTime = read.time();
    const offset = hasBit(flags, 0) ? read.signedWord() : 0;
    return {
      sequence,
      time: baseTime && shiftWallTime(baseTime, offset * MINUTE_MS),
      sample: hasBit(flags, 1) ? sampleOf(hasBit(flags, 2), read.word(), read.byte()) : undefined,
      status: hasBit(flags, 3) ? read.word() : undefined,
      contextFollows: hasBit(flags, 4),
    };
  });
}

export function decodeContext(bytes: Uint8Array): ContextFrame | undefined {
  return readFrame(bytes, (read) => {
    const flags = read.byte();
    const sequence = read.word();
    if (hasBit(flags, 7)) read.skip(1); // Extended flags.
    if (hasBit(flags, 0)) read.skip(3); // Carbohydrate.
    return { sequence, meal: hasBit(flags, 1) ? read.byte() : undefined };
  });
}

import type { Stamp } from '@/shared/records/record';

import type { MeterRecord } from './meterRecord';

export interface Meter {
  /** Its Bluetooth address on this phone. */
  id: string;
  name: string;
  kind: 'bp' | 'glucose';
}

/** The last record fetched from a sugar meter. */
export interface Bookmark {
  sequence: number;
  sourceId: string;
}

/** A meter as one profile remembers it. */
export interface KnownMeter extends Meter {
  lastSync?: Stamp;
  bookmark?: Bookmark;
  /** For each user of a cuff that the person was asked about, whether it is them. */
  isOwnUser: Partial<Record<number, boolean>>;
  /** Records that wait for an answer or for their owner. A cuff may never send them again. */
  held: MeterRecord[];
}

/** Undefined until the person has been asked about the record's user. */
export const isOwn = (meter: KnownMeter, { user }: MeterRecord): boolean | undefined =>
  user === undefined || meter.isOwnUser[user];

export interface UserQuestion {
  user: number;
  count: number;
  latest: MeterRecord;
}

export function userQuestions(meter: KnownMeter): UserQuestion[] {
  const questions = new Map<number, UserQuestion>();
  for (const record of meter.held) {
    const { user, takenAt } = record;
    if (user === undefined || isOwn(meter, record) !== undefined) continue;
    const { count = 0, latest = record } = questions.get(user) ?? {};
    questions.set(user, {
      user,
      count: count + 1,
      latest: takenAt > latest.takenAt ? record : latest,
    });
  }
  return [...questions.values()];
}

export const timeQuestions = (meter: KnownMeter): MeterRecord[] =>
  meter.held.filter((record) => isOwn(meter, record));

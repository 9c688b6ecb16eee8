import { pressureRecord, type MeterRecord, type Skip } from '../domain/meterRecord';
import { decodePressure, encodeClock } from '../domain/pressureFrame';
import { PAIRING_MS, pause, SETTLE_MS, type Transfer, type TransferEnd } from './transfer';

const SILENCE_MS = 5000;

/** A cuff sends what it has once subscribed to, and marks no end. */
export async function fetchPressure({ link, inbox, save }: Transfer): Promise<TransferEnd> {
  await pause(SETTLE_MS);
  // Records that come with a wrong time are put to the person, so a refusal here loses nothing.
  if (link.has('clock')) await link.write('clock', encodeClock(Date.now())).catch(() => undefined);
  link.subscribe('pressure');

  const timesSeen = new Map<string, number>();
  function recordOf(bytes: Uint8Array): MeterRecord | Skip {
    const frame = decodePressure(bytes);
    const record = frame ? pressureRecord(frame, Date.now()) : 'unreadable';
    if (typeof record === 'string' || record.doubt !== 'noClock') return record;
    // Undated measurements with equal numbers are told apart by their order.
    const nth = (timesSeen.get(record.sourceId) ?? 0) + 1;
    timesSeen.set(record.sourceId, nth);
    return { ...record, sourceId: `${record.sourceId}/${nth}` };
  }

  let frames = await inbox.take(PAIRING_MS);
  if (frames.length === 0 && inbox.lost) return 'dropped';
  while (frames.length > 0) {
    await save(frames.map(({ bytes }) => recordOf(bytes)));
    frames = await inbox.take(SILENCE_MS);
  }
  return inbox.lost ? 'closed' : 'finished';
}

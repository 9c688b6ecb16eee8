import type { Bookmark } from './meter';
import { sugarRecord, sugarSourceId, type MeterRecord, type Skip } from './meterRecord';
import { decodeContext, decodeSugar, type ContextFrame, type SugarFrame } from './sugarFrame';

type Arrivals = (MeterRecord | Skip)[];

/**
 * Joins one run of a meter's measurements with their contexts, in whichever order they arrive.
 * A measurement waits for a context that it announces, which may reveal it as a ketone result.
 */
export class SugarStream {
  /** Whether the record at the bookmark came again; if not, the meter's numbering has restarted. */
  metBookmark = false;
  private readonly seen: SugarFrame[] = [];
  private readonly waiting = new Map<number, SugarFrame>();
  private readonly contexts = new Map<number, ContextFrame>();

  constructor(private readonly from?: Bookmark) {}

  addMeasurement(bytes: Uint8Array, now: number): Arrivals {
    const frame = decodeSugar(bytes);
    if (!frame) return ['unreadable'];
    if (sugarSourceId(frame) === this.from?.sourceId) {
      this.metBookmark = true;
      return [];
    }
    this.seen.push(frame);
    const context = this.contexts.get(frame.sequence);
    if (context || !frame.contextFollows) return [sugarRecord(frame, context, now)];
    this.waiting.set(frame.sequence, frame);
    return [];
  }

  addContext(bytes: Uint8Array, now: number): Arrivals {
    const context = decodeContext(bytes);
    if (!context) return [];
    this.contexts.set(context.sequence, context);
    const frame = this.waiting.get(context.sequence);
    this.waiting.delete(context.sequence);
    return frame ? [sugarRecord(frame, context, now)] : [];
  }

  /** The measurements whose context will not come now. */
  stopWaiting(now: number): Arrivals {
    const frames = [...this.waiting.values()];
    this.waiting.clear();
    return frames.map((frame) => sugarRecord(frame, undefined, now));
  }

  /** Where the next fetch may start without missing a record. */
  bookmark(complete: boolean): Bookmark | undefined {
    const sequences = this.seen.map(({ sequence }) => sequence);
    const oldestFirst =
      sequences.length > 1 && sequences.every((next, index) => next > (sequences[index - 1] ?? -1));
    const trusted = (complete || oldestFirst) && (!this.from || this.metBookmark);
    const firstUnsaved = Math.min(...this.waiting.keys());
    const [last] = this.seen
      .filter(({ sequence }) => sequence < firstUnsaved)
      .sort((a, b) => b.sequence - a.sequence);
    return trusted && last ? { sequence: last.sequence, sourceId: sugarSourceId(last) } : this.from;
  }
}

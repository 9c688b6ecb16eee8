import type { MeterRecord, Skip } from '../domain/meterRecord';
import type { Channel, Listener, MeterLink } from './meterRadio';

/** Long enough for the person to type a meter's pairing code. */
export const PAIRING_MS = 30_000;
/** Meters refuse a command that follows a subscription or another command too closely. */
export const SETTLE_MS = 500;

export const pause = (ms: number): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve, ms));

interface Frame {
  channel: Channel;
  bytes: Uint8Array;
}

/** Queues a meter's frames, so that none is missed while earlier ones are being saved. */
export class Inbox implements Listener {
  /** No more frames will come, though some may still be queued. */
  lost = false;
  private frames: Frame[] = [];
  private wake?: () => void;

  onFrame(channel: Channel, bytes: Uint8Array): void {
    this.frames.push({ channel, bytes });
    this.wake?.();
  }

  onLost(): void {
    this.lost = true;
    this.wake?.();
  }

  /** All that has arrived; nothing after this long a silence, or once the link is lost. */
  async take(silenceMs: number): Promise<Frame[]> {
    if (this.frames.length === 0 && !this.lost) {
      await new Promise<void>((resolve) => {
        const timer = setTimeout(resolve, silenceMs);
        this.wake = () => {
          clearTimeout(timer);
          resolve();
        };
      });
    }
    return this.frames.splice(0);
  }
}

export interface Transfer {
  link: MeterLink;
  inbox: Inbox;
  save(arrivals: (MeterRecord | Skip)[]): Promise<void>;
  /** How many more records the meter is about to send. */
  expect(count: number): void;
}

/** `closed`: a cuff hung up, which it does both when it has finished and when it has not. */
export type TransferEnd = 'finished' | 'closed' | 'dropped' | 'declined';

import type { Meter } from '../domain/meter';

export type RadioFault = 'off' | 'refused' | 'locationOff' | 'unsupported' | 'notFound';

export class RadioError extends Error {
  constructor(readonly fault: RadioFault) {
    super(fault);
  }
}

/** The characteristics of the two standard services. */
export type Channel = 'pressure' | 'clock' | 'sugar' | 'context' | 'recordAccess';

export interface Listener {
  onFrame(channel: Channel, bytes: Uint8Array): void;
  onLost(): void;
}

export interface MeterLink {
  has(channel: Channel): boolean;
  subscribe(channel: Channel): void;
  write(channel: Channel, bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** Both calls ask for permission first, and fail with a `RadioError` where the person can help. */
export interface MeterRadio {
  /** Reports meters, perhaps more than once each, until the signal is aborted. */
  scan(onFound: (meter: Meter) => void, signal: AbortSignal): Promise<void>;
  connect(meter: Meter, listener: Listener, signal: AbortSignal): Promise<MeterLink>;
}

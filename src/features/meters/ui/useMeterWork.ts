import { useEffect, useRef, useState } from 'react';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { useDb } from '@/shared/hooks/useDb';
import { confirm } from '@/shared/ui/confirm';

import {
  importFromMeter,
  NO_PROGRESS,
  withIntake,
  type ImportProgress,
} from '../application/importFromMeter';
import { RadioError, type MeterRadio } from '../application/meterRadio';
import type { Intake } from '../application/saveOrHold';
import type { TransferEnd } from '../application/transfer';
import type { Meter } from '../domain/meter';

const SCAN_MS = 20_000;

/** The search or import that is running, or that ran last. */
export interface MeterWork {
  running: boolean;
  /** Set for a search. */
  found?: Meter[];
  /** Set for an import. */
  meter?: Meter;
  progress?: ImportProgress;
  end?: TransferEnd | 'stopped';
  error?: unknown;
}

interface MeterControls {
  work: MeterWork;
  search: () => void;
  importFrom: (meter: Meter) => void;
  /** Runs the last search or import again. */
  retry: () => void;
  stop: () => void;
  /** Adds the outcome of an answered question to the result on screen. */
  showIntake: (intake: Intake) => void;
}

type Update = (change: (work: MeterWork) => Partial<MeterWork>) => void;

/** The radio does one thing at a time, and stops when the screen closes. */
export function useMeterWork(radio: MeterRadio): MeterControls {
  const db = useDb();
  const profile = useOpenProfile();
  const [work, setWork] = useState<MeterWork>({ running: false });
  const current = useRef<AbortController>(undefined);
  useEffect(() => () => current.current?.abort(), []);

  async function begin(
    start: Partial<MeterWork>,
    run: (controller: AbortController, update: Update) => Promise<void>,
  ): Promise<void> {
    current.current?.abort();
    const controller = (current.current = new AbortController());
    const update: Update = (change) => {
      if (current.current === controller) setWork((last) => ({ ...last, ...change(last) }));
    };
    setWork({ ...start, running: true });
    try {
      await run(controller, update);
    } catch (error) {
      const stopped = controller.signal.aborted && error instanceof RadioError;
      update(() => (stopped ? { end: 'stopped' } : { error }));
    }
    update(() => ({ running: false }));
  }

  const search = (): Promise<void> =>
    begin({ found: [] }, async (controller, update) => {
      const timer = setTimeout(() => controller.abort(), SCAN_MS);
      const add = (meter: Meter): void =>
        update(({ found = [] }) =>
          found.some(({ id }) => id === meter.id) ? {} : { found: [...found, meter] },
        );
      await radio.scan(add, controller.signal).finally(() => clearTimeout(timer));
    });

  const runImport = (meter: Meter): Promise<void> =>
    begin({ meter, progress: NO_PROGRESS }, async ({ signal }, update) => {
      const onProgress = (progress: ImportProgress): void => update(() => ({ progress }));
      const end = await importFromMeter(db, radio, {
        profileId: profile.id,
        meter,
        onProgress,
        signal,
      });
      update(() => ({ end: signal.aborted ? 'stopped' : end }));
    });

  return {
    work,
    search,
    async importFrom(meter) {
      const agreed = await confirm({
        title: `Import into ${profile.name}’s logbook?`,
        message: `The readings in ${meter.name} will be saved as ${profile.name}’s. If they are someone else’s, switch profile first.`,
        action: 'Import',
      });
      if (agreed) await runImport(meter);
    },
    retry: () => (work.meter ? runImport(work.meter) : search()),
    stop: () => current.current?.abort(),
    showIntake: (intake) =>
      setWork((last) => ({ ...last, progress: withIntake(last.progress ?? NO_PROGRESS, intake) })),
  };
}

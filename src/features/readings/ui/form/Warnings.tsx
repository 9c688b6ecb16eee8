import { useEffect, useState, type ReactElement } from 'react';

import { Notice } from '@/shared/ui/Notice';
import type { ZonedTime } from '@/shared/utils/days';

import { bannerFor } from '../../domain/assess';
import { DANGERS, EMERGENCY_POINTER } from '../../domain/category';
import { typedReading, type DraftFaults } from '../../domain/checkDraft';
import type { DraftPart, ReadingDraft } from '../../domain/draft';
import { mayGrow } from '../../domain/entryChecks';
import { KINDS } from '../../domain/kinds';
import type { Reading } from '../../domain/reading';
import { CriticalBanner } from '../components/CriticalBanner';

// Longer than an unhurried person takes between two digits.
const PAUSE_MS = 2000;

/** True just after a keystroke that may not be the last, as the 2 of 22.5 is not. */
function useMidNumber({ type, numbers, units, offScale }: ReadingDraft): boolean {
  const [field] = KINDS[type].fields;
  const text = offScale ? '' : (numbers[field.key] ?? '');
  const [last, setLast] = useState({ text, waiting: false });
  if (last.text !== text) {
    const oneKey = Math.abs(text.length - last.text.length) <= 1;
    setLast({ text, waiting: oneKey && mayGrow(text, field.scale(units)) });
  }
  useEffect(() => {
    if (!last.waiting) return undefined;
    const timer = setTimeout(() => setLast({ ...last, waiting: false }), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [last]);
  return last.waiting;
}

interface Props {
  draft: ReadingDraft;
  /** The readings that are typed just above, each with its faults. */
  parts: [part: DraftPart, faults: DraftFaults][];
  takenAt: ZonedTime;
  now: number;
  stored?: Reading;
}

/** The critical banner, and the pointer for a value beyond the limits. */
export function Warnings({ draft, parts, takenAt, now, stored }: Props): ReactElement {
  const midNumber = useMidNumber(draft);
  const dangers = parts
    .filter(([part]) => !(midNumber && part === draft))
    .map(([part]) => bannerFor({ ...typedReading(part, draft, stored), takenAt }, now));
  const beyondLimits = parts.some(
    ([{ type }, faults]) =>
      KINDS[type].dangerRules && Object.values(faults).some(({ outOfRange }) => outOfRange),
  );
  return (
    <>
      {DANGERS.filter((danger) => dangers.includes(danger)).map((danger) => (
        <CriticalBanner key={danger} danger={danger} />
      ))}
      {beyondLimits && (
        <Notice
          tone="orange"
          icon="phone"
          text={`Does your device really show this? ${EMERGENCY_POINTER}`}
        />
      )}
    </>
  );
}

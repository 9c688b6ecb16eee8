import {
  clockOf,
  dayOf,
  localInstant,
  toZonedTime,
  type Day,
  type ZonedTime,
} from '@/shared/utils/days';

import {
  blankDraft,
  blankPart,
  COMPANION_TYPES,
  hasValue,
  type DraftPart,
  type ReadingDraft,
} from './draft';
import { isLongPast, suggestTiming, usualClock, type PastTiming } from './habit';
import { timingFor, type ReadingType, type SugarTiming } from './reading';
import type { Units } from './scale';
import { withOffer } from './tagOffer';
import { usualCompanions, usualInsulinKind, usualType, type PastReading } from './typeHabit';

/** What a grid cell, a chart or a reminder already knows about the reading. The + asks nothing. */
export interface FormRequest extends SugarTiming {
  type?: ReadingType;
  day?: Day;
}

/** What the person's routine asks for at this moment. */
export interface Due {
  types: readonly ReadingType[];
  timing?: SugarTiming;
}

/** All that is settled as a form opens. None of it changes by itself afterwards. */
export interface Opening {
  type: ReadingType;
  units: Units;
  takenAt?: ZonedTime;
  timing: SugarTiming;
  companions: DraftPart[];
  insulinKind: string;
}

interface Knowledge {
  units: Units;
  due?: Due;
  timings: readonly PastTiming[];
  readings: readonly PastReading[];
}

/** Unset for a reading that is being taken now. */
function timeAskedFor(
  { day, ...timing }: FormRequest,
  past: readonly PastTiming[],
  now: ZonedTime,
): ZonedTime | undefined {
  if (!day || day > dayOf(now)) return undefined;
  if (day === dayOf(now) && !isLongPast(past, timing, clockOf(now))) return undefined;
  return toZonedTime(localInstant(day, usualClock(past, timing)));
}

/** The request comes first, then what is due, then the person's habit at that hour. */
export function openingFor(request: FormRequest, known: Knowledge, now: ZonedTime): Opening {
  const takenAt = timeAskedFor(request, known.timings, now);
  const clock = clockOf(takenAt ?? now);
  const due = takenAt ? undefined : known.due;
  const dueTypes = (['glucose', 'bp', 'weight'] as const).filter((type) =>
    due?.types.includes(type),
  );
  const usual = usualCompanions(known.readings, clock);
  const alsoDue = dueTypes.filter(
    (type) => COMPANION_TYPES.includes(type) && !usual.some((part) => part.type === type),
  );
  const timing = [request, due?.timing].find((known) => known?.context);
  return {
    type:
      request.type ??
      (request.context ? 'glucose' : dueTypes[0]) ??
      usualType(known.readings, clock),
    units: known.units,
    takenAt,
    timing: timing ? timingFor('glucose', timing) : suggestTiming(known.timings, clock),
    companions: [...usual, ...alsoDue.map((type) => blankPart(type))],
    insulinKind: usualInsulinKind(known.readings, clock),
  };
}

export const freshPart = (type: ReadingType, { insulinKind }: Opening): DraftPart =>
  blankPart(type, type === 'insulin' ? insulinKind : '');

/** The form with nothing typed in it yet. */
export function freshDraft(opening: Opening, type: ReadingType = opening.type): ReadingDraft {
  const { units, takenAt, timing, companions } = opening;
  return {
    ...blankDraft(type, units),
    ...freshPart(type, opening),
    ...(type === 'glucose' && { ...timing, others: companions }),
    units,
    takenAt,
  };
}

/** A value that is given up takes its time, note and tags with it. Without one, they stay. */
export function withType(draft: ReadingDraft, fresh: ReadingDraft): ReadingDraft {
  const { takenAt, note, typedTag } = draft;
  const { tags } = withOffer(draft, undefined);
  return hasValue(draft) ? fresh : { ...fresh, takenAt, note, tags, typedTag };
}

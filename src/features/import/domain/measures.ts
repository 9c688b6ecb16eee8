import { CSV_UNITS, STORED_UNITS } from '@/features/export/domain/csvWords';
import { checkNumber } from '@/features/readings/domain/entryChecks';
import { KINDS } from '@/features/readings/domain/kinds';
import type { NumberField } from '@/features/readings/domain/kinds/kind';
import { READING_TYPES, type Reading, type ReadingType } from '@/features/readings/domain/reading';
import type { Units } from '@/features/readings/domain/scale';
import { typedInOf } from '@/features/readings/domain/wording';

import { splitUnits } from './cells/numberCell';
import { mentionsWhen, readWhen, type When } from './cells/whenCell';
import * as WORDS from './words/measureWords';
import { plainWords, remembering } from './words/phrases';

export interface FileUnit {
  word: string;
  /** The app's units, once a number has been multiplied by `factor`. */
  units: Units;
  factor: number;
  /** For a type that reads back in the unit in which it was written. */
  keptAs?: Reading['values'];
}

/** French meters and laboratories write sugar in g/L. */
const GRAMS_PER_LITRE: FileUnit = { word: 'g/L', units: STORED_UNITS, factor: 100 };

/** One number of one type of reading, which a column can hold. */
export interface Measure {
  id: `${ReadingType}.${string}`;
  type: ReadingType;
  label: string;
  field: NumberField;
  /** The second number of a cell such as "132/84". */
  pairedField?: NumberField;
  units: FileUnit[];
}

// A pulse is read as a heart rate, and joins the pressure beside it if there is one.
export const MEASURES: Measure[] = READING_TYPES.flatMap((type) => {
  const { label, fields, pairedWith } = KINDS[type];
  const units = CSV_UNITS[type].map(([word, choice]): FileUnit => {
    const appUnits = { ...STORED_UNITS, ...choice };
    const typedIn = typedInOf(type, appUnits);
    return { word, units: appUnits, factor: 1, keptAs: typedIn && { typedIn } };
  });
  if (type === 'glucose') units.push(GRAMS_PER_LITRE);
  const pairedField = fields.find(({ key }) => key === pairedWith);
  return fields.flatMap((field, at): Measure | [] => {
    const measure = { id: `${type}.${field.key}`, type, label: field.label, field, units } as const;
    const paired = at === 0 && pairedField && { pairedField, label: label };
    return field.key === 'pulse' ? [] : { ...measure, ...paired };
  });
});

export const SUGAR = 'glucose.mgdl';

export const measureWith = (id: string | undefined): Measure | undefined =>
  MEASURES.find((measure) => measure.id === id);

export const fitsUnit = ({ field }: Measure, amount: number, unit: FileUnit): boolean =>
  'stored' in checkNumber(field, amount * unit.factor, unit.units);

export interface Heading {
  /** Unset when it names none, names several, or has the unit of another. */
  measure?: Measure;
  namesAnyMeasure: boolean;
  /** It is about something that the logbook does not keep, such as ketones or a target. */
  notKept: boolean;
  units: string[];
  dose?: 'whole' | 'part';
  /** Set, though perhaps empty, when nothing else stands beside the measure and the unit. */
  when?: When;
  /** It says something about when, as "Before gym" does, but not in a known phrase. */
  isUnclear: boolean;
}

// As in "Fasting (70–100)" and "Sugar (target 80-130)".
const RANGE_IN_BRACKETS = /[([][^)\]]*(\d\s?(?:[-–]|to)\s?\d|[<>])[^)\]]*[)\]]/g;

export const readHeading = remembering((heading): Heading => {
  const { units } = splitUnits(heading);
  // "2 hr" is no heart rate.
  const text = heading.replace(RANGE_IN_BRACKETS, ' ').replace(/(\d\s*h)r\b/gi, '$1');
  const words = plainWords(text.replace(/%/g, ' percent '));
  let rest = words;
  const named = Object.entries(WORDS.MEASURES).flatMap(([id, names]) => {
    if (!names.occurIn(rest)) return [];
    rest = names.removeFrom(rest);
    return measureWith(id) ?? [];
  });
  const [first] = named;
  const fitsUnits = units.length === 0 || first?.units.some(({ word }) => units.includes(word));
  const when = readWhen(WORDS.VALUE.removeFrom(splitUnits(rest).words));
  return {
    measure: fitsUnits && named.every(({ type }) => type === first?.type) ? first : undefined,
    namesAnyMeasure: named.length > 0,
    notKept: [WORDS.NOT_KEPT, WORDS.NOT_SUGAR].some((list) =>
      list.occurIn(words.replace(/heart rate|water intake/, '')),
    ),
    units,
    dose: WORDS.DOSE.find(([, names]) => names.occurIn(words))?.[0],
    when,
    isUnclear: !when && mentionsWhen(rest),
  };
});

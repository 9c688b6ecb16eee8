import { timingFor, type SugarTiming } from '@/features/readings/domain/reading';
import { MAX_TAG_LENGTH, tagKey, tidyTags } from '@/features/readings/domain/tags';
import { characterCount } from '@/shared/utils/text';

import {
  IN_BRACKETS,
  readContext,
  readHeading,
  saysWhen,
  testOfSomethingElse,
  type Meaning,
  type NotSugar,
} from './cells/contextCell';
import { holdsNothing, withoutUnits } from './cells/sugarCell';
import { readTime } from './cells/timeCell';
import { readHours } from './durations';
import type { Layout, SugarColumn } from './layout';
import { isTickColumn } from './roles';
import { cellOf, type Row } from './rows';
import type { Sheet } from './sheet';
import { ALERT_WORDS, TICK_WORDS } from './words/contextWords';
import { OTHER_MEASURE_WORDS, RECORD_KIND_WORDS, SUGAR_WORDS } from './words/headingWords';
import { plainWords, remembering } from './words/phrases';

/** What the person says that a strange word means. */
export type WordMatch = SugarTiming | 'notSugar';
/** By the word's `tagKey`. */
export type WordMatches = ReadonlyMap<string, WordMatch>;

/** Everything that a row says about a value, apart from its date and time. */
export interface Remarks {
  meaning: Meaning;
  note: string;
  tags: string[];
  strangeWords: string[];
}

interface Word {
  text: string;
  /** A `mark` is meant as a context. A `tag` or `kind` is one only when it reads as one. */
  from: 'mark' | 'tag' | 'kind';
  /** How its column tells the rows of sugar from those of other measurements, if it does. */
  sorts?: 'namingSugar' | 'namingOthers';
}

const splitTags = (cell: string): string[] =>
  cell.split(/[,;|\n、，]|\s(?=#)/).map((tag) => tag.trim().replace(/^#/, ''));

/** The heading as a context, unless it only says where the number came from, as "Scan glucose" does. */
function markInHeading({ heading }: SugarColumn, alone: boolean): string | undefined {
  const { meaning, understood } = readHeading(heading);
  const namesSource = alone || understood || SUGAR_WORDS.occurIn(plainWords(heading));
  if (readTime(heading) || (namesSource && !saysWhen(meaning))) return undefined;
  const text = readContext(heading).understood ? heading : heading.replace(IN_BRACKETS, '');
  return (
    withoutUnits(text)
      .replace(/\(\s*\)|\[\s*\]/g, '')
      .trim() || undefined
  );
}

export type RemarksReader = (row: Row, column: SugarColumn) => Remarks | { notSugar: NotSugar };

export function remarksReader(
  { columns }: Sheet,
  { sugar, columnsWith }: Layout,
  matches: WordMatches,
): RemarksReader {
  const [contexts, kinds, tagged, noted] = [
    columnsWith('context'),
    columnsWith('kind'),
    columnsWith('tags'),
    columnsWith('note'),
  ];
  const [hoursAt] = columnsWith('hoursAfter');
  const tickHeadings = columns.map((one) => (isTickColumn(one) ? one.heading : undefined));
  const headingMarks = new Map(sugar.map((one) => [one, markInHeading(one, sugar.length === 1)]));
  const namesSugar = (cell: string): boolean => SUGAR_WORDS.occurIn(plainWords(cell));
  const sorts = columns.map(({ heading, samples }, at): Word['sorts'] => {
    if (kinds.includes(at)) return samples.some(namesSugar) ? 'namingSugar' : 'namingOthers';
    return RECORD_KIND_WORDS.occurIn(plainWords(heading)) ? 'namingOthers' : undefined;
  });
  const noteSaysNotSugar = remembering((note) => testOfSomethingElse(note, 'note'));
  const study = remembering((text) => {
    const words = plainWords(text);
    return {
      ...readContext(text),
      key: tagKey(text),
      ticked: TICK_WORDS.match(words) || (words === '' && !holdsNothing(text)),
      alert: ALERT_WORDS.match(words),
      sugar: SUGAR_WORDS.occurIn(words),
      other: OTHER_MEASURE_WORDS.occurIn(words),
      asMark: testOfSomethingElse(text, 'mark'),
      asTag: testOfSomethingElse(text, 'tag'),
    };
  });

  function wordsOf(row: Row, column: SugarColumn): Word[] {
    const words: Word[] = [];
    const add = (from: Word['from'], text: string | undefined, at: number = -1): void => {
      if (text) words.push({ from, text, sorts: sorts[at] });
    };
    add('mark', headingMarks.get(column));
    for (const at of contexts) {
      const cell = cellOf(row, at);
      const heading = tickHeadings[at];
      if (heading !== undefined) add('mark', study(cell).ticked ? heading : undefined);
      else if (study(cell).understood) add('mark', cell);
      else for (const part of cell.split(/[;|]|,(?!\d)/)) add('mark', part.trim(), at);
    }
    for (const at of kinds) add('kind', cellOf(row, at), at);
    for (const at of tagged) for (const tag of splitTags(cellOf(row, at))) add('tag', tag);
    return words;
  }

  function whyNotSugar(
    { text, from, sorts: how }: Word,
    { onlySugar }: SugarColumn,
  ): NotSugar | undefined {
    const { key, asMark, asTag, alert, meaning, understood, other } = study(text);
    if (from === 'tag') return asTag;
    if (matches.has(key)) return matches.get(key) === 'notSugar' ? 'other' : undefined;
    if (asMark) return asMark;
    if (from === 'kind' && alert) return 'other';
    if (onlySugar || understood || !how) return undefined;
    // "Before insulin" is a time for a test, and "Insulin" is a dose.
    if (other && !meaning.context) return 'other';
    return how === 'namingSugar' && !study(text).sugar ? 'other' : undefined;
  }

  return (row, column) => {
    const words = wordsOf(row, column);
    const notes = noted.map((at) => cellOf(row, at).replace(/\r\n?/g, '\n')).filter(Boolean);
    const notSugar = [
      ...words.map((word) => whyNotSugar(word, column)),
      ...notes.map((note) => (note.length < 40 ? noteSaysNotSugar(note) : undefined)),
    ].find(Boolean);
    if (notSugar) return { notSugar };

    const meanings = words.map(({ text, from }): Meaning | undefined => {
      const { key, meaning, understood } = study(text);
      const match = from === 'mark' ? matches.get(key) : undefined;
      if (typeof match === 'object') return match;
      return understood && (from === 'mark' || saysWhen(meaning)) ? meaning : undefined;
    });
    const firstOf = <Part extends keyof Meaning>(part: Part): Meaning[Part] =>
      meanings.find((meaning) => meaning?.[part])?.[part];
    const hours = hoursAt === undefined ? undefined : readHours(cellOf(row, hoursAt));
    const waited = hours === 1 || hours === 2 ? hours : undefined;
    const meaning: Meaning = {
      context: firstOf('context') ?? (waited && 'afterMeal'),
      meal: firstOf('meal'),
      hoursAfter: firstOf('hoursAfter') ?? waited,
      roughTime: firstOf('roughTime'),
    };

    // What the context cannot hold stays with the reading, so that no word is lost.
    const timing = timingFor('glucose', meaning);
    const held = (one: Meaning | undefined): boolean =>
      one !== undefined &&
      (one.context
        ? one.context === timing.context
        : !one.roughTime && (!one.meal || one.meal === timing.meal));
    const kept = words.filter(({ from }, at) => from !== 'kind' && !held(meanings[at]));
    const isSentence = ({ text, from }: Word): boolean =>
      from === 'mark' && characterCount(text) > MAX_TAG_LENGTH;
    return {
      meaning,
      note: [...notes, ...kept.filter(isSentence).map(({ text }) => text)].join('\n'),
      tags: tidyTags(kept.filter((word) => !isSentence(word)).map(({ text }) => text)),
      strangeWords: words
        .filter((word, at) => word.from === 'mark' && !meanings[at]?.context && kept.includes(word))
        .map(({ text }) => text),
    };
  };
}

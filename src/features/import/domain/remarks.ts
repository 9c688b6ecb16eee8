import { timingFor, type SugarTiming } from '@/features/readings/domain/reading';
import { MAX_TAG_LENGTH, tagKey, tidyTags } from '@/features/readings/domain/tags';
import { describeTiming } from '@/features/readings/domain/wording';
import { characterCount } from '@/shared/utils/text';

import { isBlank } from './cells/numberCell';
import { isTick, isTicked, namesOtherRecord, readWhen, readWhenInTag } from './cells/whenCell';
import type { When } from './cells/whenCell';
import type { Series, Table } from './layout';
import { cite, type Skipped } from './outcome';
import { cellOf, type Row } from './rows';
import { plainWords, remembering } from './words/phrases';
import { CONTROL } from './words/whenWords';

const TIMINGS: SugarTiming[] = [
  { context: 'fasting' },
  ...([undefined, 'breakfast', 'lunch', 'dinner'] as const).flatMap((meal): SugarTiming[] => [
    { context: 'beforeMeal', meal },
    { context: 'afterMeal', meal },
  ]),
  ...([1, 2] as const).map((hoursAfter): SugarTiming => ({ context: 'afterMeal', hoursAfter })),
  { context: 'bedtime' },
  { context: 'random' },
];
const skip = 'Not a reading: leave it out';
// With more strange words than this, a column is free text and nobody is asked about each.
const MOST_WORDS_ASKED = 8;

/** Everything that a row says about a reading, apart from its values, date and time. */
interface Remarks {
  when: When;
  note: string;
  tags: string[];
}

type Word = { text?: string; when?: When } & Partial<Skipped>;

/** What the context cannot hold stays with the reading, so that no word is lost. */
function remarksOf(words: readonly Word[]): Remarks | Skipped {
  const { skipped } = words.find((word) => word.skipped) ?? {};
  if (skipped) return { skipped };
  const said = words.flatMap(({ when = {} }) => Object.entries(when).filter(([, part]) => part));
  const when: When = Object.fromEntries(said.reverse());
  const isFasting = words.some((word) => word.when?.context === 'fasting');
  if (isFasting && when.context === 'beforeMeal') when.context = 'fasting';
  const { context, meal } = timingFor('glucose', when);
  const isHeld = (one: When): boolean =>
    one.context
      ? one.context === context || 'hoursAfter' in when
      : !one.roughTime && (!one.meal || one.meal === meal);
  const kept = words.flatMap(({ text, when: one }) => (text && !(one && isHeld(one)) ? text : []));
  const isSentence = (text: string): boolean => characterCount(text) > MAX_TAG_LENGTH;
  const tags = tidyTags(kept.filter((text) => !isSentence(text)));
  return { when, tags, note: kept.filter(isSentence).join('\n') };
}

type RemarksReader = (row: Row, inPlaceOfTime: string) => Remarks | Skipped;

export function remarksReader(table: Table, series: Series, all: Series[]): RemarksReader {
  const { columns, columnsWith, ask } = table;
  const [whens, tagged, noted] = [columnsWith('when'), columnsWith('tags'), columnsWith('note')];
  const isSugar = series.type === 'glucose';
  const strange = whens.flatMap((at) => columns[at]?.samples ?? []).filter((one) => !readWhen(one));

  /** A word from a column that is meant to say when. */
  function markOf(text: string, ticked?: true): Word {
    const [when, isOther] = [readWhen(text), namesOtherRecord(text)];
    if (when || !isSugar || (!isOther && strange.length > MOST_WORDS_ASKED)) return { text, when };
    const timings = TIMINGS.map((one) => [Object.values(one).join(), describeTiming(one)]);
    const answer = ask({
      key: `word/${tagKey(text)}`,
      title: `What does ${cite(text)} mean?`,
      hint: 'When blood sugar was taken decides which target it is compared with.',
      options: { ...Object.fromEntries(timings), tag: 'Keep it as a tag', skip },
      proposed: isOther && ticked ? 'skip' : undefined,
    });
    if (answer === 'skip') return { skipped: `marked ${cite(text)}` };
    return { text, when: TIMINGS.find((one) => Object.values(one).join() === answer) };
  }

  /** Free text never drops a reading by itself, but a test of the meter must not pass for one. */
  function controlIn(text: string): Skipped | undefined {
    const words = isSugar && /[ck]ontr|контр/i.test(text) ? plainWords(text) : '';
    if (!CONTROL.match(words) || !/ |lo?e?sung|vloeistof/.test(words)) return undefined;
    const answer = ask({
      key: `control/${words}`,
      title: `Is a row that says ${cite(text)} a real reading?`,
      hint: 'Control solution tests the meter, not your blood.',
      options: { keep: 'Yes, import it', skip },
    });
    return answer === 'skip' ? { skipped: `marked ${cite(text)}` } : undefined;
  }

  function wordsIn(at: number, cell: string): Word[] {
    const { heading = '', samples = [] } = columns[at] ?? {};
    if (isBlank(cell)) return [];
    if (tagged.includes(at)) {
      const tags = cell.split(/[,;|\n、，]|\s(?=#)/).map((tag) => tag.trim().replace(/^#/, ''));
      return tags.map((text) => controlIn(text) ?? { text, when: readWhenInTag(text) });
    }
    // Under "Before meal" or "Control test", a tick stands for the heading.
    if (samples.every(isTick)) return isTicked(cell) ? [markOf(heading, true)] : [];
    const marks = readWhen(cell) || namesOtherRecord(cell) ? [cell] : cell.split(/[;|]|,(?!\d)/);
    return marks.map((mark) => markOf(mark.trim()));
  }

  // Where several columns hold sugar, a heading in a strange language is what tells them apart.
  const hasTwin = all.some((other) => other !== series && other.type === series.type);
  const isStrange = !series.when && !series.namesAnyMeasure && /^\D/.test(series.heading);
  const isMark = series.isUnclear || (hasTwin && isStrange);
  const wordColumns = [...whens, ...tagged];
  const remarksIn = remembering((cells) => {
    const [inPlaceOfTime = '', ...rest] = cells.split('\0');
    return remarksOf([
      isMark && isSugar ? markOf(series.heading) : { when: series.when },
      ...wordColumns.flatMap((at, index) => wordsIn(at, rest[index] ?? '')),
      { when: readWhen(inPlaceOfTime) },
    ]);
  });

  return (row, inPlaceOfTime) => {
    const cells = [inPlaceOfTime, ...wordColumns.map((at) => cellOf(row, at))];
    const remarks = remarksIn(cells.join('\0'));
    const notes = noted.map((at) => cellOf(row, at)).filter((note) => !isBlank(note));
    if (notes.length === 0 || 'skipped' in remarks) return remarks;
    const note = [...notes, remarks.note].join('\n').replace(/\r\n?/g, '\n').trim();
    return notes.map(controlIn).find(Boolean) ?? { ...remarks, note };
  };
}

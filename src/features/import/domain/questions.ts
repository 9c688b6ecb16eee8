/** Something that decides how a file is read. The person can change the answer to any of them. */
export interface Question<Value extends string = string> {
  /** The same for the same question about a later file with these headings. */
  key: string;
  title: string;
  hint?: string;
  /** The label of each possible answer. */
  options: Partial<Record<Value, string>>;
  /** What the file itself says. Without it, the person must answer. */
  proposed?: Value;
  /** Its answer is not remembered. */
  forThisFileOnly?: boolean;
}

/** By `Asked.id`. */
export type Answers = Readonly<Record<string, string>>;

export interface Answering {
  given: Answers;
  /** From the last import of a file with the same headings. */
  remembered: Answers;
}

export interface Asked<Value extends string = string> extends Question<Value> {
  id: string;
  answer?: Value;
  /** Neither the file nor an earlier import settles it. */
  needsPerson: boolean;
}

// An answer holds only while the file says what it said then: a new meter's unit is not overruled.
const idOf = (key: string, proposed: string = ''): string => `${key}|${proposed}`;

export function withAnswer<Value extends string>(
  question: Question<Value>,
  { given, remembered }: Answering,
): Asked<Value> {
  const id = idOf(question.key, question.proposed);
  const among = (answers: Answers): Value | undefined =>
    question.options[answers[id] as Value] && (answers[id] as Value);
  const known = among(remembered) ?? question.proposed;
  return { ...question, id, answer: among(given) ?? known, needsPerson: known === undefined };
}

/** Each answer also serves a later file that settles less, such as one of only 1 to 5 November. */
export const answersToRemember = (asked: readonly Asked[]): Answers =>
  Object.fromEntries(
    asked.flatMap(({ id, key, answer, forThisFileOnly }) =>
      answer === undefined || forThisFileOnly ? [] : [id, idOf(key)].map((one) => [one, answer]),
    ),
  );

export type Ask = <Value extends string>(question: Question<Value>) => Value;

/** Reading stops at the first open question, so nothing is ever read on a guess. */
export class Unanswered extends Error {}

/** `asked` fills with each question as reading comes to it. Only the last can be open. */
export function interview(answering: Answering): { ask: Ask; asked: Map<string, Asked> } {
  const asked = new Map<string, Asked>();
  function ask<Value extends string>(question: Question<Value>): Value {
    const one = withAnswer(question, answering);
    if (!asked.has(one.id)) asked.set(one.id, one);
    if (one.answer === undefined) throw new Unanswered();
    return one.answer;
  }
  return { ask, asked };
}

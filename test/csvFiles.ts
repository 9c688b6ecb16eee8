import { readFileSync } from 'node:fs';
import path from 'node:path';

import { openFile } from '@/features/import/application/importMemory';
import { importReadings } from '@/features/import/application/importReadings';
import { previewImport } from '@/features/import/application/previewImport';
import { describeTiming } from '@/features/readings/domain/wording';

import { testLogbook } from './database';

export const fixtureText = (name: string) =>
  readFileSync(path.join(__dirname, 'fixtures/import', name), 'utf8');

let emptyLogbook;

/**
 * The preview of a file's text, once a person has given these answers. They go by a column's name or
 * by the start of a question's key, or come from a function. `open` lists what is still unanswered.
 */
export async function previewOf(text: string, answers = {}, logbook?) {
  const { db, profile } = logbook ?? (await (emptyLogbook ??= testLogbook()));
  const file = await openFile(db, profile.id, { name: 'file.csv', text });
  const nameOf = ({ key, title }) => (key.startsWith('column/') ? title : key.split('/')[0]);
  const answerTo = (one) =>
    typeof answers === 'function' ? answers(one) : (answers[one.key] ?? answers[nameOf(one)]);
  const given = {};
  for (;;) {
    const preview = await previewImport(db, profile, file.sheet, { ...file, given });
    const all = [...preview.columns, ...preview.questions];
    const fresh = all.filter((one) => !(one.id in given) && answerTo(one) !== undefined);
    for (const one of fresh) given[one.id] = answerTo(one);
    if (fresh.length > 0) continue;
    const open = all.filter(({ answer }) => !answer).map(nameOf);
    const asked = all.filter(({ needsPerson }) => needsPerson).map(nameOf);
    return { ...preview, file, open, asked };
  }
}

/** Imports a file, and gives what its preview found. */
export async function bringIn(logbook, text: string, answers = {}) {
  const preview = await previewOf(text, answers, logbook);
  expect(preview.open).toEqual([]);
  await importReadings(logbook.db, logbook.profile.id, preview.file, preview);
  return preview.findings;
}

/** "2026-05-18 07:10 104 | Fasting | a note | #tag", in stored units. Other types are named. */
export function inBrief({ type, takenAt, values, note, tags, ...timing }) {
  const { sys, dia, ...rest } = values;
  const numbers = [sys && `${sys}/${dia}`, ...Object.values(rest)].filter(Boolean).join(' ');
  return [
    `${takenAt.slice(0, 10)} ${takenAt.slice(11, 16)} ${type === 'glucose' ? '' : `${type} `}${numbers}`,
    describeTiming(timing),
    note,
    ...tags.map((tag) => `#${tag}`),
  ]
    .filter(Boolean)
    .join(' | ');
}

export const briefsOf = ({ toAdd }) => toAdd.map(({ entry }) => inBrief(entry));

/** The readings of a file that must need no answers but these. */
export async function readingsIn(text: string, answers = {}) {
  const { open, findings } = await previewOf(text, answers);
  expect(open).toEqual([]);
  return briefsOf(findings);
}

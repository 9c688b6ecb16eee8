import { readFileSync } from 'node:fs';
import path from 'node:path';

import { previewImport } from '@/features/import/application/previewImport';
import { readSheet } from '@/features/import/domain/sheet';
import { describeTiming } from '@/features/readings/domain/wording';

import { testLogbook } from './database';

export const fixtureText = (name: string) =>
  readFileSync(path.join(__dirname, 'fixtures/import', name), 'utf8');

let emptyLogbook;

/** The preview of a file's text against an empty logbook. */
export async function previewOf(text: string, choices = {}) {
  const { db, profile } = await (emptyLogbook ??= testLogbook());
  return previewImport(db, profile, readSheet(text), choices);
}

/** "2026-05-18 07:10 104 | Fasting | a note | #tag", in mg/dL. */
export const inBrief = ({ takenAt, values, note, tags, ...timing }) =>
  [
    `${takenAt.slice(0, 10)} ${takenAt.slice(11, 16)} ${values.mgdl ?? values.offScale}`,
    describeTiming(timing),
    note,
    ...tags.map((tag) => `#${tag}`),
  ]
    .filter(Boolean)
    .join(' | ');

export const readingsIn = async (text: string, choices = {}) =>
  (await previewOf(text, choices)).findings.fresh.map(inBrief);

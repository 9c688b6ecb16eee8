import type { Size } from '@/features/records/domain/capacity';
import { BATCH_SIZE, letScreenDraw, type OnProgress } from '@/shared/utils/batches';
import type { FileBytes } from '@/shared/utils/fileBytes';

import { InvalidBackup } from './backup';
import { FILE_TOO_LARGE, LIMITS, MB } from './limits';

/** A run of a list's items, small enough to parse at once. */
export interface Piece extends Size {
  start: number;
}

export interface Outline {
  /** The file's JSON, in which each top-level list holds nothing but its position in `lists`. */
  fields: unknown;
  lists: Piece[][];
}

export const NOT_A_BACKUP = 'It is another kind of file.';

const codeOf = (character: string): number => character.charCodeAt(0);
const SPACE = codeOf(' ');
const QUOTE = codeOf('"');
const BACKSLASH = codeOf('\\');
const COMMA = codeOf(',');
const OPEN_LIST = codeOf('[');
const CLOSE_LIST = codeOf(']');
const OPEN_OBJECT = codeOf('{');
const CLOSE_OBJECT = codeOf('}');

const LIST_DEPTH = 2;
const MOST_BYTES_OUTSIDE_LISTS = MB;

const notJson = (): InvalidBackup =>
  new InvalidBackup('It was cut short or damaged, or is not a backup at all.');

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new InvalidBackup('It does not hold text that the app can read.');
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw notJson();
  }
}

/** Follows only strings, brackets and commas. `JSON.parse` checks the rest, piece by piece. */
function createScanner(): { scan(bytes: Uint8Array, offset: number): void; finish(): Outline } {
  const outside: number[] = [];
  const lists: Piece[][] = [];
  let list: Piece[] | undefined;
  let piece = { start: 0, count: 0 };
  let itemStart = 0;
  let inItem = false;
  let depth = 0;
  let inString = false;
  let escaped = false;

  function keepOutside(...bytes: number[]): void {
    if (outside.push(...bytes) > MOST_BYTES_OUTSIDE_LISTS) {
      throw new InvalidBackup(NOT_A_BACKUP);
    }
  }

  function refuseIfItemTooLarge(position: number): void {
    if (position - itemStart <= LIMITS.recordBytes) return;
    throw new InvalidBackup(`One record can take at most ${LIMITS.recordBytes / MB} MB.`);
  }

  function beginList(position: number): void {
    keepOutside(...Array.from(String(lists.length), codeOf));
    lists.push((list = []));
    piece = { start: (itemStart = position + 1), count: 0 };
  }

  function endItem(pieces: Piece[], position: number, last: boolean): void {
    refuseIfItemTooLarge(position);
    if (inItem) piece.count += 1;
    else if (!last || piece.count + pieces.length > 0) throw notJson();
    inItem = false;
    itemStart = position + 1;
    const bytes = position - piece.start;
    if (!last && piece.count < BATCH_SIZE && bytes < MB) return;
    pieces.push({ ...piece, bytes });
    piece = { start: itemStart, count: 0 };
  }

  function scan(bytes: Uint8Array, offset: number): void {
    for (let index = 0; index < bytes.length; index++) {
      const byte = bytes[index] ?? 0;
      if (!list) keepOutside(byte);
      if (inString) {
        inString = escaped || byte !== QUOTE;
        escaped = !escaped && byte === BACKSLASH;
        continue;
      }
      if (list && depth === LIST_DEPTH) {
        const last = byte === CLOSE_LIST;
        if (last || byte === COMMA) endItem(list, offset + index, last);
        else if (byte === CLOSE_OBJECT) throw notJson();
        else if (byte > SPACE) inItem = true;
        if (last) {
          list = undefined;
          keepOutside(byte);
        }
      }
      if (byte === QUOTE) inString = true;
      else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) depth -= 1;
      else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
        depth += 1;
        if (depth === LIST_DEPTH && byte === OPEN_LIST) beginList(offset + index);
        if (depth > LIMITS.depth) {
          throw new InvalidBackup(`Its brackets are nested more than ${LIMITS.depth} deep.`);
        }
      }
    }
    if (list) refuseIfItemTooLarge(offset + bytes.length);
  }

  return { scan, finish: () => ({ fields: parseJson(decode(new Uint8Array(outside))), lists }) };
}

/** Finds the file's lists without parsing them, and refuses what could not be parsed safely. */
export async function outlineOf(file: FileBytes, onProgress?: OnProgress): Promise<Outline> {
  if (file.size > LIMITS.bytes + MOST_BYTES_OUTSIDE_LISTS) throw new InvalidBackup(FILE_TOO_LARGE);
  const scanner = createScanner();
  for (let start = 0; start < file.size; start += MB) {
    const end = Math.min(start + MB, file.size);
    scanner.scan(await file.read(start, end), start);
    onProgress?.(end, file.size);
    await letScreenDraw();
  }
  return scanner.finish();
}

export async function itemsOf(file: FileBytes, { start, bytes }: Piece): Promise<unknown[]> {
  return parseJson(`[${decode(await file.read(start, start + bytes))}]`) as unknown[];
}

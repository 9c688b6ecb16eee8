import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { FILE_TYPES, fileName } from './outgoingFile';

const A4 = { width: 595, height: 842 };
const MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

const outgoingFolder = (): Directory => new Directory(Paths.cache, 'outgoing');

/**
 * On Android the receiving app may read a file after the share sheet has closed,
 * so files are removed before the next share and when the app starts.
 */
export function removeSharedFiles(): void {
  const folder = outgoingFolder();
  if (folder.exists) folder.delete();
}

function freshFile(name: string): File {
  removeSharedFiles();
  const folder = outgoingFolder();
  folder.create();
  return new File(folder, name);
}

/** Opens the share sheet on a file made of these pieces of text. */
export async function shareText(
  title: string,
  type: 'csv' | 'json',
  pieces: readonly string[],
): Promise<void> {
  const file = freshFile(fileName(title, type));
  file.create();
  for (const piece of pieces) file.write(piece, { append: true });
  await shareAsync(file.uri, FILE_TYPES[type]);
}

export async function sharePdf(title: string, html: string): Promise<void> {
  const { uri } = await printToFileAsync({ html, ...A4, margins: MARGINS });
  const file = freshFile(fileName(title, 'pdf'));
  await new File(uri).move(file);
  await shareAsync(file.uri, FILE_TYPES.pdf);
}

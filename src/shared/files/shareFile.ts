import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { FILE_TYPES, fileName, type TextType, type WriteText } from './outgoingFile';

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

/** Opens the share sheet on the text that `write` appends. No more than a piece is in memory. */
export async function shareWritten(title: string, type: TextType, write: WriteText): Promise<void> {
  const file = freshFile(fileName(title, type));
  try {
    file.create();
    await write((piece) => file.write(piece, { append: true }));
  } catch (error) {
    // Half a file may be what fills the storage.
    removeSharedFiles();
    throw error;
  }
  await shareAsync(file.uri, FILE_TYPES[type]);
}

export const shareText = (
  title: string,
  type: TextType,
  pieces: readonly string[],
): Promise<void> =>
  shareWritten(title, type, async (append) => pieces.forEach((piece) => append(piece)));

export async function sharePdf(title: string, html: string): Promise<void> {
  // Without `textZoom`, Android enlarges the page with the phone's font size.
  const { uri } = await printToFileAsync({ html, ...A4, margins: MARGINS, textZoom: 100 });
  const file = freshFile(fileName(title, 'pdf'));
  await new File(uri).move(file);
  await shareAsync(file.uri, FILE_TYPES.pdf);
}

import { FILE_TYPES, fileName, type TextType, type WriteText } from './outgoingFile';

let removeLast: (() => void) | undefined;

export function removeSharedFiles(): void {
  removeLast?.();
  removeLast = undefined;
}

/** Downloads the text that `write` appends. A blob is kept outside the page's own memory. */
export async function shareWritten(title: string, type: TextType, write: WriteText): Promise<void> {
  removeSharedFiles();
  const pieces: Blob[] = [];
  await write((piece) => pieces.push(new Blob([piece])));
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(pieces, { type: FILE_TYPES[type].mimeType }));
  link.download = fileName(title, type);
  link.click();
  removeLast = () => URL.revokeObjectURL(link.href);
}

export const shareText = (
  title: string,
  type: TextType,
  pieces: readonly string[],
): Promise<void> =>
  shareWritten(title, type, async (append) => pieces.forEach((piece) => append(piece)));

/** Opens the print dialog on this document; expo-print would print the app's own page. */
export async function sharePdf(title: string, html: string): Promise<void> {
  removeSharedFiles();
  const frame = document.createElement('iframe');
  frame.title = title;
  frame.hidden = true;
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.srcdoc = html;
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  removeLast = () => frame.remove();
  frame.contentWindow?.print();
}

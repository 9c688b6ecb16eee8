import { FILE_TYPES, fileName } from './outgoingFile';

let removeLast: (() => void) | undefined;

export function removeSharedFiles(): void {
  removeLast?.();
  removeLast = undefined;
}

/** Downloads a file made of these pieces of text. */
export async function shareText(
  title: string,
  type: 'csv' | 'json',
  pieces: readonly string[],
): Promise<void> {
  removeSharedFiles();
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([...pieces], { type: FILE_TYPES[type].mimeType }));
  link.download = fileName(title, type);
  link.click();
  removeLast = () => URL.revokeObjectURL(link.href);
}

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

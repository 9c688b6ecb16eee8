import { Refusal } from '@/shared/utils/errors';

import { chooseFile } from './chooseFile';
import { refuseIfTooLarge } from './fileLimit';
import { removePickedFiles } from './pickedFile';

interface TextFile {
  name: string;
  text: string;
}

export function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal('The app cannot read the text in this file. Save it again as “CSV UTF-8”.');
  }
}

/** Opens the system's file picker. Gives undefined when the person cancels. `checkName` may refuse. */
export async function chooseTextFile(
  checkName?: (name: string) => void,
): Promise<TextFile | undefined> {
  const file = await chooseFile();
  if (!file) return undefined;
  try {
    checkName?.(file.name);
    refuseIfTooLarge(file.size);
    return { name: file.name, text: decodeUtf8(await file.read(0, file.size)) };
  } finally {
    removePickedFiles();
  }
}

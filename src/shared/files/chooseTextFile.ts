import { getDocumentAsync } from 'expo-document-picker';

import { Refusal } from '@/shared/utils/errors';

import { refuseIfTooLarge } from './fileLimit';
import { discardCopy, readBytes } from './pickedFile';

interface TextFile {
  name: string;
  text: string;
}

export function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal('This file is not UTF-8 text. Save it again with the UTF-8 encoding.');
  }
}

/** Opens the system's file picker. Gives undefined when the person cancels. `checkName` may refuse. */
export async function chooseTextFile(
  checkName?: (name: string) => void,
): Promise<TextFile | undefined> {
  // Apps label CSV and JSON files with all sorts of types, so none is filtered out.
  const [asset] = (await getDocumentAsync({ type: '*/*', base64: false })).assets ?? [];
  if (!asset) return undefined;
  try {
    checkName?.(asset.name);
    refuseIfTooLarge(asset.size ?? 0);
    return { name: asset.name, text: decodeUtf8(await readBytes(asset)) };
  } finally {
    discardCopy(asset);
  }
}

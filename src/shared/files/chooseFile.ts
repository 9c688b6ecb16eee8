import { getDocumentAsync } from 'expo-document-picker';

import type { FileBytes } from '@/shared/utils/fileBytes';

import { bytesOf, removePickedFiles } from './pickedFile';

/**
 * Opens the system's file picker. Gives undefined when the person cancels.
 * The file can be read until `removePickedFiles` or the next choice.
 */
export async function chooseFile(): Promise<(FileBytes & { name: string }) | undefined> {
  removePickedFiles();
  // Apps label CSV and JSON files with all sorts of types, so none is filtered out.
  const [asset] = (await getDocumentAsync({ type: '*/*', base64: false })).assets ?? [];
  return asset && { name: asset.name, ...bytesOf(asset) };
}

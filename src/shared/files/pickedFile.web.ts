import type { DocumentPickerAsset } from 'expo-document-picker';

import type { FileBytes } from '@/shared/utils/fileBytes';

export function bytesOf({ uri, file }: DocumentPickerAsset): FileBytes {
  URL.revokeObjectURL(uri);
  const blob = new Blob(file && [file]);
  return {
    size: blob.size,
    read: async (start, end) => new Uint8Array(await blob.slice(start, end).arrayBuffer()),
  };
}

/** A browser reads the file where it is. */
export function removePickedFiles(): void {}

export async function readBytes(asset: DocumentPickerAsset): Promise<Uint8Array> {
  return new Uint8Array(await new Response(asset.file).arrayBuffer());
}

export const discardCopy = (asset: DocumentPickerAsset): void => URL.revokeObjectURL(asset.uri);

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

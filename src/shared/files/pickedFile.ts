import type { DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileBytes } from '@/shared/utils/fileBytes';

export function bytesOf({ uri }: DocumentPickerAsset): FileBytes {
  const file = new File(uri);
  return {
    size: file.size,
    async read(start, end) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return handle.readBytes(end - start);
      } finally {
        handle.close();
      }
    },
  };
}

/** The picker hands over a copy, which it puts in this folder of the app's cache. */
export function removePickedFiles(): void {
  const folder = new Directory(Paths.cache, 'DocumentPicker');
  if (folder.exists) folder.delete();
}

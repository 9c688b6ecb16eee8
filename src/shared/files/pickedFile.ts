import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

export const readBytes = (asset: DocumentPickerAsset): Promise<Uint8Array> =>
  new File(asset.uri).bytes();

/** The picker hands over a copy in the app's cache. */
export const discardCopy = (asset: DocumentPickerAsset): void => new File(asset.uri).delete();

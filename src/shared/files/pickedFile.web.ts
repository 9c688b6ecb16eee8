import type { DocumentPickerAsset } from 'expo-document-picker';

export async function readBytes(asset: DocumentPickerAsset): Promise<Uint8Array> {
  return new Uint8Array(await new Response(asset.file).arrayBuffer());
}

export const discardCopy = (asset: DocumentPickerAsset): void => URL.revokeObjectURL(asset.uri);

import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './fileTypes';

export async function pickFile(): Promise<PickedFile | null> {
  // With `base64`, the picker would read the file before the caller can check its size.
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0]?.file;
  if (!file) return null;
  return {
    name: file.name,
    sizeBytes: file.size,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
  };
}

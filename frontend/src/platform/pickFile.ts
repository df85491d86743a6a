import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import type { PickedFile } from './fileTypes';

/** Offers every type, because file providers disagree on MIME types. Returns null on cancel. */
export async function pickFile(): Promise<PickedFile | null> {
  // On Android, Expo Go denies access to the picker's copy, and the content URI is readable as it is.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS === 'ios' });
  const asset = assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
}

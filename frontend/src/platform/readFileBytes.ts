import { File } from 'expo-file-system';

export function readFileBytes(fileUri: string): Promise<ArrayBuffer> {
  return new File(fileUri).arrayBuffer();
}

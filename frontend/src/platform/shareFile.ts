import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { throwStorageError } from '../sync/StorageError';
import type { GeneratedFile, RemoteFile } from './fileTypes';
import { throwDownloadError } from './throwDownloadError';
import { yieldToEventLoop } from './yieldToEventLoop';

const EXPORT_DIRECTORY_NAME = 'exports';

/** The file outlives the share sheet, because the receiving app can read it later. */
function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

/** Writes bytes, so that no native string conversion can drop a leading byte-order mark. */
function writeText(file: File, text: string, append: boolean): void {
  try {
    file.write(new TextEncoder().encode(text), { append });
  } catch (error) {
    throwStorageError(error);
  }
}

export async function shareGeneratedFile({ name, type, chunks }: GeneratedFile): Promise<void> {
  const file = prepareExportFile(name);
  let isStarted = false;
  for (const chunk of chunks) {
    writeText(file, chunk, isStarted);
    isStarted = true;
    await yieldToEventLoop();
  }
  await shareAsync(file.uri, { ...type, dialogTitle: name });
}

/** Downloads straight to disk, so the file's size does not affect the app's memory. */
export async function shareRemoteFile({ name, type, url, headers }: RemoteFile): Promise<void> {
  const file = prepareExportFile(name);
  await File.downloadFileAsync(url, file, { headers, idempotent: true }).catch(throwDownloadError);
  await shareAsync(file.uri, { ...type, dialogTitle: name });
}

export async function deleteSharedFiles(): Promise<void> {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

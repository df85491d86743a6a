import type { GeneratedFile, RemoteFile } from './fileTypes';
import { throwDownloadError } from './throwDownloadError';
import { yieldToEventLoop } from './yieldToEventLoop';

/** Safari reads the object URL only after the user confirms the download. */
const REVOKE_DELAY_MS = 60_000;

function saveBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_DELAY_MS);
}

async function fetchBlob({ url, headers }: RemoteFile): Promise<Blob> {
  const response = await fetch(url, { headers, credentials: 'include' });
  if (!response.ok) throw new Error(`response has status ${response.status}`);
  return response.blob();
}

export async function shareGeneratedFile({ name, type, chunks }: GeneratedFile): Promise<void> {
  const parts: string[] = [];
  for (const chunk of chunks) {
    parts.push(chunk);
    await yieldToEventLoop();
  }
  saveBlob(new Blob(parts, { type: type.mimeType }), name);
}

export async function shareRemoteFile(file: RemoteFile): Promise<void> {
  const blob = await fetchBlob(file).catch(throwDownloadError);
  saveBlob(blob, file.name);
}

/** A download belongs to the user, and the web app keeps no copy. */
export async function deleteSharedFiles(): Promise<void> {}

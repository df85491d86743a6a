import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Stores files under server-generated UUIDs. */
export interface FileStore {
  write(fileId: string, bytes: Buffer): Promise<void>;
  read(fileId: string): Promise<Buffer>;
  /** Succeeds when the file does not exist. */
  remove(fileId: string): Promise<void>;
}

export function createDirectoryFileStore(directory: string): FileStore {
  // The last characters of a UUIDv7 are random, which spreads the files over 256 subdirectories.
  const getFilePath = (fileId: string): string => path.join(directory, fileId.slice(-2), fileId);
  return {
    async write(fileId, bytes) {
      await mkdir(path.dirname(getFilePath(fileId)), { recursive: true });
      await writeFile(getFilePath(fileId), bytes, { flush: true });
    },
    read: (fileId) => readFile(getFilePath(fileId)),
    remove: (fileId) => rm(getFilePath(fileId), { force: true }),
  };
}

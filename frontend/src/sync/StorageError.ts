/** The device refused a write, usually because its storage is full. */
export class StorageError extends Error {
  override readonly name = 'StorageError';
}

export function throwStorageError(cause: unknown): never {
  throw new StorageError(`device storage write failed: ${String(cause)}`);
}

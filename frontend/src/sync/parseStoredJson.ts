import { logError } from '../platform/logError';

/** Returns null for a missing value, invalid JSON or a value that `isValid` refuses. */
export function parseStoredJson<Value>(
  text: string | null | undefined,
  isValid: (value: Partial<Value>) => boolean,
): Value | null {
  if (!text) return null;
  try {
    const value: Value | null = JSON.parse(text);
    return value && isValid(value) ? value : null;
  } catch (error) {
    logError(error);
    return null;
  }
}

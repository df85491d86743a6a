import type { AxiosRequestConfig } from 'axios';
import { readFileBytes } from '../../platform/readFileBytes';

/** Allows a 3 MB photo at 200 kbit/s. */
const UPLOAD_TIMEOUT_MS = 120_000;

/** React Native's XMLHttpRequest sends an ArrayBuffer as a binary body and reports its progress. */
export async function buildPhotoUpload(
  method: 'POST' | 'PUT',
  url: string,
  photoUri: string,
): Promise<AxiosRequestConfig> {
  return {
    method,
    url,
    data: await readFileBytes(photoUri),
    headers: { 'Content-Type': 'image/jpeg' },
    timeout: UPLOAD_TIMEOUT_MS,
  };
}

import { logError } from './logError';

export function enableOfflineLaunch(): void {
  // Some private browsing modes have no service workers.
  navigator.serviceWorker?.register('/service-worker.js').catch(logError);
}

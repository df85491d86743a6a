/** A phone app's files are installed with it, so there is nothing to cache. */
export function enableOfflineLaunch(): void {}

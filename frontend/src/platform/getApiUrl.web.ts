/** The backend serves the web app, so both have one origin. */
export function getApiUrl(): string {
  return window.location.origin;
}

/** The API address of a production build, without a trailing slash. */
export function readApiUrl(): string {
  const apiUrl = process.env.API_URL ?? '';
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(`API_URL must be an HTTPS address for a production build, received "${apiUrl}"`);
  }
  return apiUrl.replace(/\/$/, '');
}

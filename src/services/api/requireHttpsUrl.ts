/** Returns `apiUrl` without a trailing slash. Throws unless it uses HTTPS. */
export function requireHttpsUrl(apiUrl: string | undefined): string {
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL, got ${apiUrl}`);
  }
  return apiUrl.replace(/\/$/, '');
}

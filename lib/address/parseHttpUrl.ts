/** Returns the parsed URL, or `null` when `input` is malformed or its scheme is not http(s). */
export function parseHttpUrl(input: string, baseUrl?: string): URL | null {
  // Expo's URL parser is JavaScript, and takes seconds for an inline image of a megabyte.
  if (input.startsWith('data:')) return null;
  try {
    const url = new URL(input, baseUrl);
    return url.protocol === 'https:' || url.protocol === 'http:' ? url : null;
  } catch {
    return null;
  }
}

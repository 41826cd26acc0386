const HEADER_LENGTH = 1_024;

const SIGNATURES: [mimeType: string, signature: RegExp][] = [
  ['image/jpeg', /^\xFF\xD8\xFF/],
  ['image/png', /^\x89PNG/],
  ['image/gif', /^GIF8[79]a/],
  ['image/webp', /^RIFF[^]{4}WEBP/],
  ['image/avif', /^[^]{4}ftypavi[fs]/],
  ['image/svg+xml', /^(?![^]*<html)[^]*<svg[\s>]/i],
];

/**
 * Returns the MIME type that the first bytes identify, or `null` for anything else, such as an
 * error page or a video. The Content-Type header is not enough to guarantee that no video is saved.
 */
export function detectImageType(bytes: Uint8Array): string | null {
  const header = String.fromCharCode(...bytes.subarray(0, HEADER_LENGTH));
  return SIGNATURES.find(([, signature]) => signature.test(header))?.[0] ?? null;
}

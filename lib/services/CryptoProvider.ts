export interface CryptoProvider {
  createUuid(): string;
  /** Returns the SHA-256 digest of the UTF-8 encoding of `text`, in lowercase hexadecimal. */
  computeDigest(text: string): Promise<string>;
}

export type PickedDocument =
  { status: 'picked'; bytes: Uint8Array } | { status: 'cancelled' | 'tooLarge' };

export interface DocumentPicker {
  /** A file larger than `maxBytes` is not read. */
  pickDocument(maxBytes: number): Promise<PickedDocument>;
}

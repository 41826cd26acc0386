export interface SharedFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

export interface ShareSheet {
  /** Resolves when the sheet closes, whether or not the user picked an app. */
  shareFile(file: SharedFile): Promise<void>;
}

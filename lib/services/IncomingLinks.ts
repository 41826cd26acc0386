export interface IncomingLinks {
  /**
   * Calls `listener` with each link or text that another app opens or shares, including the one
   * that launched the app. The text is untrusted. Returns the unsubscriber.
   */
  addListener(listener: (text: string) => void): () => void;
}

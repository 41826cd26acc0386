/** An on-device language model. */
export interface Summarizer {
  /** Can change while the app runs, for instance when the system finishes preparing its model. */
  isAvailable(): boolean;
  /** `text` must fit the model's context. Rejects on a model error, or when `signal` aborts. */
  summarize(text: string, signal?: AbortSignal): Promise<string>;
}

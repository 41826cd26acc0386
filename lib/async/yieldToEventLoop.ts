/** Lets pending touches and renders run in the middle of long work on the JavaScript thread. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

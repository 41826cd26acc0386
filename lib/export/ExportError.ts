/** A failure whose `message` is written for the user. */
export class ExportError extends Error {
  name = 'ExportError';
}

import type { PageFailure } from './extractionProtocol';

export type ConversionFailure = PageFailure | 'timeout' | 'navigated' | 'invalidResponse';

export class ConversionError<Reason extends ConversionFailure = ConversionFailure> extends Error {
  readonly reason: Reason;

  constructor(reason: Reason) {
    super(`Conversion failed with reason "${reason}"`);
    this.reason = reason;
  }
}

/** Returns the reason of a ConversionError, and `notArticle` for any other error. */
export function getConversionFailure(error: unknown): ConversionFailure {
  return error instanceof ConversionError ? error.reason : 'notArticle';
}

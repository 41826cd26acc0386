import * as v from 'valibot';

import { MAX_TITLE_LENGTH, MAX_URL_LENGTH } from '@/constants/limits';

/** Matches groups of lowercase hexadecimal digits, joined by hyphens. */
function createHexPattern(groupLengths: number[]): RegExp {
  // A regex interpreter runs a repeated class faster than a counted quantifier.
  return new RegExp(`^${groupLengths.map((length) => '[\\da-f]'.repeat(length)).join('-')}$`);
}

// Ids and digests become file names, so their patterns admit no path characters.
export const idSchema = v.pipe(v.string(), v.regex(createHexPattern([8, 4, 4, 4, 12])));
export const digestSchema = v.pipe(v.string(), v.regex(createHexPattern([64])));

/** The output of `Date.prototype.toISOString`, which sorts chronologically as text. */
export const timestampSchema = v.pipe(
  v.string(),
  v.regex(
    /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3])(?::[0-5]\d){2}\.\d{3}Z$/
  )
);

export const httpUrlSchema = v.pipe(
  v.string(),
  v.maxLength(MAX_URL_LENGTH),
  v.regex(/^https?:\/\/[^\s/?#]/)
);

export const titleSchema = v.pipe(v.string(), v.maxLength(MAX_TITLE_LENGTH));

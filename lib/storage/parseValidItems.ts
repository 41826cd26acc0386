import * as v from 'valibot';

/** Returns the items of a stored array that match `schema`: a corrupt item loses only itself. */
export function parseValidItems<T>(schema: v.GenericSchema<T>, value: unknown): T[] {
  return Array.isArray(value) ? value.filter((item) => v.is(schema, item)) : [];
}

import * as v from 'valibot';

type Predicate = (value: unknown) => boolean;

type StringAction = v.MaxLengthAction<string, number, undefined> | v.RegexAction<string, undefined>;

/** The schema types that have a fast predicate. */
type KnownSchema = { pipe?: [object, ...StringAction[]] } & (
  | v.BooleanSchema<undefined>
  | v.LiteralSchema<v.Literal, undefined>
  | v.NullableSchema<v.GenericSchema, undefined>
  | v.NumberSchema<undefined>
  | v.ObjectSchema<v.ObjectEntries, undefined>
  | v.StringSchema<undefined>
);

function compileString(actions: StringAction[]): Predicate | null {
  const lengthAction = actions.find((action) => action.type === 'max_length');
  const regexAction = actions.find((action) => action.type === 'regex');
  if (actions.some((action) => action !== lengthAction && action !== regexAction)) return null;

  const maxLength = lengthAction?.requirement ?? Infinity;
  const pattern = regexAction?.requirement;
  return (value) =>
    typeof value === 'string' && value.length <= maxLength && (!pattern || pattern.test(value));
}

function compileObject(schema: v.ObjectSchema<v.ObjectEntries, undefined>): Predicate {
  const keys = Object.keys(schema.entries);
  const predicates = keys.map((key) => compileSchema(schema.entries[key]));
  return (value) => {
    if (typeof value !== 'object' || value === null) return false;
    for (let index = 0; index < keys.length; index++) {
      const fieldValue = (value as Record<string, unknown>)[keys[index]];
      // valibot has several rules for absent fields.
      if (fieldValue === undefined) return v.is(schema, value);
      if (!predicates[index](fieldValue)) return false;
    }
    return true;
  };
}

function compileKnownSchema(schema: KnownSchema): Predicate | null {
  const [baseSchema, ...actions] = schema.pipe ?? [schema];
  if ('pipe' in baseSchema) return null;
  if (schema.type === 'string') return compileString(actions);
  if (actions.length > 0) return null;

  switch (schema.type) {
    case 'boolean':
      return (value) => typeof value === 'boolean';
    case 'literal':
      return (value) => value === schema.literal;
    case 'nullable': {
      const isWrappedType = compileSchema(schema.wrapped);
      return (value) => value === null || isWrappedType(value);
    }
    case 'number':
      return (value) => typeof value === 'number' && !Number.isNaN(value);
    case 'object':
      return compileObject(schema);
    default:
      return null;
  }
}

/**
 * Returns a type guard that agrees with `v.is(schema, value)`. valibot copies each object and
 * allocates a result per field, which without a JIT takes longer than reading and parsing the
 * file. Any part of `schema` that has no fast predicate is left to valibot.
 */
export function compileSchema<T>(schema: v.GenericSchema<T>): (value: unknown) => value is T {
  const predicate = compileKnownSchema(schema as KnownSchema) ?? ((value) => v.is(schema, value));
  return predicate as (value: unknown) => value is T;
}

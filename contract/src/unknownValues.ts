import { z } from 'zod';

const openEnums = z.registry<{ isOpen: true }>();

/**
 * An enum whose unknown values reach the app unchanged, because the record that holds it must stay
 * visible. Every table in the app that is indexed by such a value needs a default.
 */
export function openEnum<const Values extends readonly string[]>(values: Values) {
  const schema = z.enum(values);
  openEnums.add(schema, { isOpen: true });
  return schema;
}

/** Marks a value that this build cannot represent. The nearest list or nullable field absorbs it. */
export const UNSUPPORTED = Symbol('unsupported');

type Sanitizer = (value: unknown, onOmit: () => void) => unknown;

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

function compileEnum(knownValues: readonly unknown[]): Sanitizer {
  const fallback = knownValues.includes('other') ? 'other' : UNSUPPORTED;
  // A field is undefined when the server is older than the app.
  return value => (value === undefined || knownValues.includes(value) ? value : fallback);
}

function compileOmittable(schema: z.core.$ZodType, empty: null | undefined): Sanitizer | null {
  const sanitize = getSanitizer(schema);
  if (!sanitize) {
    return null;
  }
  return (value, onOmit) => {
    const result = value === empty ? value : sanitize(value, onOmit);
    if (result !== UNSUPPORTED) {
      return result;
    }
    onOmit();
    return empty;
  };
}

/** Sanitizes the items of an array or the values of a record, and omits the unsupported ones. */
function compileCollection(itemSchema: z.core.$ZodType): Sanitizer | null {
  const sanitize = compileOmittable(itemSchema, undefined);
  if (!sanitize) {
    return null;
  }
  return (value, onOmit) => {
    if (Array.isArray(value)) {
      return value.map(item => sanitize(item, onOmit)).filter(item => item !== undefined);
    }
    if (!isRecord(value)) {
      return value;
    }
    const entries = Object.entries(value).map(([key, item]) => [key, sanitize(item, onOmit)]);
    return Object.fromEntries(entries.filter(([, item]) => item !== undefined));
  };
}

function compileObject(shape: z.core.$ZodShape): Sanitizer | null {
  const fields = Object.entries(shape).flatMap(([key, schema]) => {
    const sanitize = getSanitizer(schema);
    return sanitize ? [{ key, sanitize }] : [];
  });
  if (fields.length === 0) {
    return null;
  }
  return (value, onOmit) => {
    if (!isRecord(value)) {
      return value;
    }
    let result = value;
    for (const { key, sanitize } of fields) {
      const field = sanitize(value[key], onOmit);
      if (field === UNSUPPORTED) {
        return UNSUPPORTED;
      }
      if (field !== value[key]) {
        result = { ...result, [key]: field };
      }
    }
    return result;
  };
}

function compileUnion(schema: z.ZodUnion): Sanitizer {
  const tag = schema instanceof z.ZodDiscriminatedUnion ? schema.def.discriminator : undefined;
  const isMatch = (option: z.core.$ZodType, value: unknown) =>
    tag && option instanceof z.ZodObject && isRecord(value)
      ? z.safeParse(option.shape[tag], value[tag]).success
      : z.safeParse(option, value).success;

  return (value, onOmit) => {
    const variant = schema.options.find(option => isMatch(option, value));
    if (variant) {
      return sanitizeUnknownValues(variant, value, onOmit);
    }
    return value === undefined ? value : UNSUPPORTED;
  };
}

/** Returns null for a schema with no closed enum or union inside, whose values are never visited. */
function compileSanitizer(schema: z.core.$ZodType): Sanitizer | null {
  if (schema instanceof z.ZodEnum) {
    return openEnums.get(schema) ? null : compileEnum(schema.options);
  }
  if (schema instanceof z.ZodObject) {
    return compileObject(schema.shape);
  }
  if (schema instanceof z.ZodArray) {
    return compileCollection(schema.element);
  }
  if (schema instanceof z.ZodRecord) {
    return compileCollection(schema.valueType);
  }
  if (schema instanceof z.ZodNullable) {
    return compileOmittable(schema.unwrap(), null);
  }
  if (schema instanceof z.ZodOptional) {
    return compileOmittable(schema.unwrap(), undefined);
  }
  if (schema instanceof z.ZodDefault || schema instanceof z.ZodReadonly) {
    return getSanitizer(schema.unwrap());
  }
  return schema instanceof z.ZodUnion ? compileUnion(schema) : null;
}

const sanitizers = new WeakMap<z.core.$ZodType, Sanitizer | null>();

function getSanitizer(schema: z.core.$ZodType): Sanitizer | null {
  if (!sanitizers.has(schema)) {
    sanitizers.set(schema, compileSanitizer(schema));
  }
  return sanitizers.get(schema) ?? null;
}

/**
 * Makes a newer server's `value` fit this build's `schema`. An unknown enum value becomes `other`
 * where the enum has that member. Otherwise it is omitted with the nearest nullable field, optional
 * field or list item that holds it, and `onOmit` is called; so is an unknown union variant. Returns
 * `UNSUPPORTED` when nothing can be omitted. Open enums and all other fields are left as they are.
 */
export function sanitizeUnknownValues<Value>(
  schema: z.core.$ZodType,
  value: Value,
  onOmit: () => void,
): Value | typeof UNSUPPORTED {
  const sanitize = getSanitizer(schema);
  return sanitize ? (sanitize(value, onOmit) as Value | typeof UNSUPPORTED) : value;
}

import { z } from 'zod';

type Schema = z.core.$ZodType;

function getFallback(schema: Schema): unknown {
  if (schema instanceof z.ZodNullable) {
    return null;
  }
  if (schema instanceof z.ZodArray) {
    return [];
  }
  if (schema instanceof z.ZodBoolean) {
    return false;
  }
  // Throws unless the field is optional or has a default.
  return z.parse(schema, undefined);
}

function fillObject(schema: z.ZodObject, stored: object): object {
  const result: Record<string, unknown> = { ...stored };
  for (const [name, field] of Object.entries(schema.shape)) {
    const value = fillValue(field, result[name]);
    if (value === undefined) {
      delete result[name];
    } else {
      result[name] = value;
    }
  }
  return result;
}

function findVariant(schema: z.ZodDiscriminatedUnion, stored: object): Schema | undefined {
  const { discriminator } = schema.def;
  const tag: unknown = Reflect.get(stored, discriminator);
  return schema.options.find(
    option =>
      option instanceof z.ZodObject && z.safeParse(option.shape[discriminator], tag).success,
  );
}

function fillValue(schema: Schema, stored: unknown): unknown {
  if (stored === undefined || (stored === null && !z.safeParse(schema, null).success)) {
    return getFallback(schema);
  }
  if (stored === null || typeof stored !== 'object') {
    return stored;
  }
  if (
    schema instanceof z.ZodNullable ||
    schema instanceof z.ZodOptional ||
    schema instanceof z.ZodDefault
  ) {
    return fillValue(schema.unwrap(), stored);
  }
  if (schema instanceof z.ZodArray && Array.isArray(stored)) {
    return stored.map(item => fillValue(schema.element, item));
  }
  if (schema instanceof z.ZodDiscriminatedUnion) {
    const variant = findVariant(schema, stored);
    return variant ? fillValue(variant, stored) : stored;
  }
  return schema instanceof z.ZodObject ? fillObject(schema, stored) : stored;
}

/**
 * Adds the fields of `schema` that a response stored by an older build lacks, at any depth. Each
 * takes its `.default()`, or else null if nullable, [] if an array and false if a boolean. Stored
 * values are not validated, so an unknown status survives.
 *
 * Returns undefined if a missing field has no such value, since a screen could crash on it.
 */
export function migrateResponse<ResponseSchema extends Schema>(
  schema: ResponseSchema,
  stored: unknown,
): z.output<ResponseSchema> | undefined {
  try {
    return fillValue(schema, stored) as z.output<ResponseSchema>;
  } catch {
    return undefined;
  }
}

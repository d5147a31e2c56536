import fc from 'fast-check';
import { z } from 'zod';

export const awkwardText = fc.constantFrom(
  '',
  ' ',
  '\u0000',
  'a\u0000b',
  '🌮'.repeat(9),
  '\ud83c',
  "Robert'); --",
  '%_\\',
  '=1+1',
  '<b>&',
  '{name}',
  '$&',
  '1e400',
  '-1',
  'null',
  '__proto__',
  'ñ'.repeat(3000),
);

const awkward = fc.oneof(
  awkwardText,
  fc.constantFrom(null, undefined, true, [], {}, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, 5e-324),
  fc.jsonValue({ maxDepth: 2 }),
);

/** Values for a zod schema: mostly valid, at its edges, and now and then something awkward. */
export function inputFor(schema, knownValues) {
  const root = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });

  function valid(node, key) {
    const choices = node.anyOf ?? node.oneOf;
    if (choices) {
      return fc.oneof(...choices.map(choice => valid(choice, key)));
    }
    if (node.$ref) {
      return valid(root.$defs[node.$ref.split('/').at(-1)], key);
    }
    if (node.enum || 'const' in node) {
      return fc.constantFrom(...(node.enum ?? [node.const]));
    }
    const { minimum: min = -(2 ** 40), maximum: max = 2 ** 40 } = node;
    switch (node.type) {
      case 'object':
        return fc.record(
          Object.fromEntries(
            Object.entries(node.properties ?? {}).map(([name, field]) => [
              name,
              mostlyValid(field, name),
            ]),
          ),
          { requiredKeys: node.properties ? (node.required ?? []) : [] },
        );
      case 'array':
        return fc.array(mostlyValid(node.items ?? {}, key), {
          minLength: node.minItems,
          maxLength: 3,
        });
      case 'string':
        return node.format === 'uuid'
          ? fc.uuid()
          : fc.string({ unit: 'grapheme', minLength: node.minLength, maxLength: node.maxLength });
      case 'integer':
        return fc.oneof(
          fc.constantFrom(min, max),
          fc.integer({ min: Math.max(min, -100), max: Math.min(max, Math.max(min, 0) + 1000) }),
        );
      case 'number':
        return fc.double({ min, max, noNaN: true });
      case 'boolean':
        return fc.boolean();
      case 'null':
        return fc.constant(null);
      default:
        return awkward;
    }
  }

  function mostlyValid(node, key) {
    const known =
      key in knownValues ? [{ weight: 60, arbitrary: fc.constant(knownValues[key]) }] : [];
    return fc.oneof(
      ...known,
      { weight: 12, arbitrary: valid(node, key) },
      { weight: 2, arbitrary: awkward },
    );
  }
  return mostlyValid(root, '');
}

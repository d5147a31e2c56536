import { approval, routes, sanitizeUnknownValues, UNSUPPORTED } from '@huacal/contract';

export const FUTURE_VALUE = 'future_value';

/** Replaces every enum value that the app must display even when it does not know it. */
function injectFutureValues(schema, value) {
  // An unknown approval would take the user out of the role under test.
  if (!schema || value === null || schema === approval) {
    return value;
  }
  switch (schema.def.type) {
    case 'enum':
      return sanitizeUnknownValues(schema, FUTURE_VALUE) === UNSUPPORTED ? value : FUTURE_VALUE;
    case 'array':
      return value.map(item => injectFutureValues(schema.element, item));
    case 'object':
      return Object.fromEntries(
        Object.keys(value).map(key => [key, injectFutureValues(schema.shape[key], value[key])]),
      );
    default:
      return injectFutureValues(schema.def.innerType, value);
  }
}

/** Restarts the app on `phone` against GET replies that hold values from a later release. */
export async function simulateNewerServer(phone) {
  for (const { method, path, reply } of Object.values(routes)) {
    if (method === 'get' && reply) {
      const pattern = new RegExp(`/api${path.replace(/:\w+/g, '[\\w-]{36}')}(\\?|$)`);
      await phone.route(pattern, async route => {
        const response = await route.fetch();
        const json = injectFutureValues(reply, await response.json());
        await route.fulfill({ status: response.status(), json });
      });
    }
  }
  await phone.reload();
}

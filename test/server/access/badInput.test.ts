import { fillPath, limits, routes } from '@huacal/contract';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { signIn } from '../../support/client';
import { startTestServer } from '../../support/server';
import { plainPicture } from '../../support/stores';
import { sceneAt } from './cast';
import { awkwardText, inputFor } from './generatedInput';
import { access } from './table';

let server;
beforeAll(async () => {
  server = await startTestServer({ rules: { requestsPerNetworkPerMinute: 100_000 } });
});
afterAll(() => server.close());

const seed = 6;
const REQUESTS = 10_000;
const takesInput = route => route.body || route.query || route.upload;
const wellFormed = text => Buffer.from(String(text)).toString();

function requestsFor(route, usual, scene, jpeg) {
  const { shop, people } = scene;
  const known = {
    ...usual.body?.items?.[0],
    lat: shop.store.lat,
    lng: shop.store.lng,
    phone: people.customer.phone,
    storeId: shop.store.id,
    sectionId: shop.section.id,
    addressId: people.customer.address.id,
  };
  const part = name => (route[name] ? inputFor(route[name], known) : fc.constant(undefined));
  // A working request with one field changed reaches deeper than one made from nothing.
  const oneChange = name =>
    fc.tuple(part(name), fc.nat()).map(([made, pick]) => {
      const fields = Object.entries(made ?? {});
      return {
        ...usual[name],
        ...Object.fromEntries(fields.slice(pick % fields.length).slice(0, 1)),
      };
    });
  const varied = name => (route[name] ? fc.oneof(part(name), oneChange(name)) : part(name));
  const ids = [...route.path.matchAll(/:(\w+)/g)].map(([, name]) => [
    name,
    fc.oneof(
      { weight: takesInput(route) ? 20 : 2, arbitrary: fc.constant(usual.params[name]) },
      fc.uuid(),
      awkwardText.map(text => wellFormed(text).slice(0, 99)),
    ),
  ]);
  return fc.record({
    params: fc.record(Object.fromEntries(ids)),
    query: varied('query'),
    body: varied('body'),
    key: fc.oneof(fc.uuid(), fc.string({ maxLength: 300, size: 'max' })),
    file: fc.oneof(
      fc.uint8Array(),
      fc.nat(jpeg.length).map(end => jpeg.subarray(0, end)),
      fc.array(awkwardText).map(cells => `nombre,precio\n${cells.join(',1\n')},1`),
    ),
  });
}

function send(route, token, { params, query, body, key, file }) {
  const form = new FormData();
  form.append(route.upload?.field, new Blob([file]), 'upload');
  const search = new URLSearchParams(
    Object.entries(query ?? {})
      .map(([name, value]) => [
        name,
        (typeof value === 'string' ? value : String(JSON.stringify(value))).slice(0, 200),
      ])
      .slice(0, 9),
  );
  return fetch(`${server.url}${fillPath(route.path, params)}?${search}`, {
    method: route.method.toUpperCase(),
    headers: { authorization: `Bearer ${token}`, 'idempotency-key': key },
    body: route.upload ? form : JSON.stringify(body),
  });
}

test('10,000 requests generated from the schemas, valid and not, give no 5xx', async () => {
  const jpeg = await plainPicture(64, 64).jpeg().toBuffer();
  const share = Math.ceil(REQUESTS / Object.values(routes).filter(takesInput).length);
  const statuses = [];
  const faults = [];
  for (const [name, route] of Object.entries(routes)) {
    const { who, stage = 'placed', request, prepare } = access[name];
    const scene = { ...(await sceneAt(server, stage)), server };
    await prepare?.(scene);
    const caller = Array.isArray(who)
      ? (scene.people[who[0]] ?? scene.people.driver)
      : await signIn(server);
    const requests = fc.sample(requestsFor(route, request?.(scene) ?? {}, scene, jpeg), {
      seed,
      numRuns: takesInput(route) ? share : 20,
    });
    while (requests.length > 0) {
      const batch = requests.splice(0, 8).map(async generated => {
        const response = await send(route, caller.connection.tokens.accessToken, generated);
        const answer = await response.text();
        statuses.push(response.status);
        if (
          response.status >= 500 ||
          (!response.ok && !/^{"error":{"code":"\w+","message":".+"/.test(answer))
        ) {
          faults.push(
            `${response.status} from ${name}: ${JSON.stringify({ ...generated, file: undefined }).slice(0, 500)}`,
          );
        }
      });
      await Promise.all(batch);
    }
  }
  expect(faults).toEqual([]);
  expect(statuses.length).toBeGreaterThanOrEqual(REQUESTS);
  // Validation alone must not have turned nearly all of them away.
  expect(statuses.filter(status => status < 300).length).toBeGreaterThan(REQUESTS / 4);
}, 600_000);

test.each([
  ['{"phone": ', 400, 'unreadable_request'],
  [JSON.stringify({ phone: '9'.repeat(limits.bodyBytes) }), 413, 'too_large'],
])('a body that cannot be read is refused in words (%#)', async (body, status, code) => {
  const response = await fetch(`${server.url}/auth/code`, { method: 'POST', body });
  expect([response.status, (await response.json()).error.code]).toEqual([status, code]);
});

test('the OpenAPI description holds every route', async () => {
  const { paths, components } = await (await fetch(`${server.url}/openapi.json`)).json();
  const described = Object.values(paths).flatMap(methods =>
    Object.values(methods).map(({ operationId }) => operationId),
  );
  expect(described.sort()).toEqual(Object.keys(routes).sort());
  expect(components.schemas.Order.required).toEqual(
    expect.arrayContaining(['items', 'version', 'totalCents']),
  );
});

import { readdirSync, readFileSync } from 'node:fs';
import { clientEvents, routes, serverEvents } from '@huacal/contract';
import { expect, test } from 'vitest';
import { runCommand } from '../../support/operator';

const apiDocument = readFileSync('docs/api.md', 'utf8');
const listUndocumented = (document, names) =>
  names.filter(name => !document.includes(`\`${name}\``));

test('api.md names every socket event', () => {
  const eventNames = Object.keys({ ...serverEvents, ...clientEvents });
  expect(listUndocumented(apiDocument, eventNames)).toEqual([]);
});

test('api.md names every public route', () => {
  const publicPaths = Object.values(routes)
    .filter(route => route.isPublic)
    .map(route => route.path.replace(/^\/auth\/.*/, '/auth/*'));
  expect(listUndocumented(apiDocument, publicPaths)).toEqual([]);
});

test('every JSON route that api.md names exists', () => {
  const documented = apiDocument.match(/(GET|POST|PATCH|PUT|DELETE) \/(?!dev|openapi)[\w/:-]+/g);
  const actual = Object.values(routes).map(({ method, path }) => `${method.toUpperCase()} ${path}`);
  expect(actual).toEqual(expect.arrayContaining(documented));
});

test('operating.md names every operator command', async () => {
  const { out } = await runCommand(undefined, '--help');
  const commandNames = out.match(/(?<=^ {2})(?!help)[a-z][a-z-]+/gm);
  expect(listUndocumented(readFileSync('docs/operating.md', 'utf8'), commandNames)).toEqual([]);
});

test('architecture.md names every directory of the server', () => {
  const directoryNames = readdirSync('server/src', { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(entry => `${entry.name}/`);
  const document = readFileSync('docs/architecture.md', 'utf8');
  expect(listUndocumented(document, directoryNames)).toEqual([]);
});

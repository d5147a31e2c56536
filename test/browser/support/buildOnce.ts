import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import express from 'express';
import { buildBrowserEntry } from '../../../dev/web';
import createTemplateDatabase from '../../support/templateDatabase';

/** Each test has its own origin, but Chromium reuses compiled code only for an unchanged URL. */
async function startAssetServer(directory) {
  const setHeaders = response => response.set('Access-Control-Allow-Origin', '*');
  const app = express().use(
    express.static(directory, { immutable: true, maxAge: '1d', setHeaders }),
  );
  const listener = app.listen(0, '127.0.0.1').unref();
  await once(listener, 'listening');
  return listener;
}

export default async function buildOnce() {
  const builtDir = await mkdtemp(join(tmpdir(), 'huacal-web-'));
  const assetServer = await startAssetServer(builtDir);
  process.env.HUACAL_ASSETS_URL = `http://127.0.0.1:${assetServer.address().port}/`;
  await buildBrowserEntry(builtDir, process.env.HUACAL_ASSETS_URL);
  process.env.HUACAL_BUILT_DIR = builtDir;
  const dropTemplate = await createTemplateDatabase();
  return () => {
    assetServer.close();
    return Promise.all([dropTemplate(), rm(builtDir, { recursive: true, force: true })]);
  };
}

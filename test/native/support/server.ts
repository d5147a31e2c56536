import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Runs the server for a test file. Returns its fixtures, which are filled in by `beforeAll`. */
export function setUpServerProcess() {
  const town = {};
  let server;
  beforeAll(async () => {
    server = fork('test/native/support/serverProcess.ts', { execArgv: ['--import', 'tsx'] });
    Object.assign(town, ...(await once(server, 'message')));
  });
  afterAll(async () => {
    server.disconnect();
    await once(server, 'exit');
  });
  return town;
}

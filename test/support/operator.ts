import { PassThrough } from 'node:stream';
import { text } from 'node:stream/consumers';
import { runOperator } from '@huacal/server/operator/program';
import { devEnvironment } from '../../dev/server';

/** Runs an operator's command on a test server's database, over connections of its own. */
export const runCommand = (server, ...args) => runCommandWithStdin(server, undefined, args);

export async function runCommandWithStdin(server, stdin, args) {
  const [stdout, stderr] = [new PassThrough(), new PassThrough()];
  const printed = Promise.all([text(stdout), text(stderr)]);
  const exitCode = await runOperator(args, async () => devEnvironment(server.options).environment, {
    stdin,
    stdout,
    stderr,
  });
  stdout.end();
  stderr.end();
  const [out, errors] = await printed;
  return { exitCode, out, errors };
}

/** The JSON answer of a command that must succeed. */
export async function operator(server, ...args) {
  const { exitCode, out, errors } = await runCommand(server, ...args, '--json');
  if (exitCode !== 0) {
    throw new Error(errors);
  }
  return JSON.parse(out);
}

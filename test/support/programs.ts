import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

export async function freePorts(count: number): Promise<number[]> {
  const holders = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(holders.map(holder => once(holder, 'listening')));
  const ports = holders.map(holder => (holder.address() as AddressInfo).port);
  await Promise.all(holders.map(holder => once(holder.close(), 'close')));
  return ports;
}

/** Starts a program from PATH and gathers what it prints. */
export async function startProgram(command: string, args: string[]) {
  const child = spawn(command, args);
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));
  await once(child, 'spawn');
  const ended = once(child, 'exit');
  return {
    output: () => output,
    async stop() {
      child.kill('SIGKILL');
      await ended;
    },
  };
}

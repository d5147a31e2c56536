import { open } from 'node:fs/promises';
import { resolve } from 'node:path';
import { OperatorError } from './errors';

/** npm runs scripts in the project root. INIT_CWD is the caller's working directory. */
export const resolvePath = (file: string) => resolve(process.env.INIT_CWD ?? '', file);

export function rethrowFileError(error: Error): never {
  throw new OperatorError(error.message);
}

/** Never overwrites. Only the owner may read the file, since it can hold bank accounts. */
export const createFile = (path: string) => open(path, 'wx', 0o600).catch(rethrowFileError);

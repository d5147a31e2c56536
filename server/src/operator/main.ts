import { exitOnStartupError } from '../core/startupError';
import { loadProduction } from '../settings/production';
import { runOperator } from './program';

const loadEnvironment = async () => (await loadProduction(process.env, process.stderr)).environment;

process.exitCode = await runOperator(process.argv.slice(2), loadEnvironment, process).catch(
  exitOnStartupError,
);

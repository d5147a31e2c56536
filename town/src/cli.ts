import { resolve } from 'node:path';
import { Presets, SingleBar } from 'cli-progress';
import { Command } from 'commander';
import { addTiles } from './making/drawTiles';
import { makeTown } from './making/makeTown';
import type { Progress } from './making/progress';
import { parseBox } from './making/serviceArea';
import { TownError } from './townError';

// npm runs scripts at the project's root, wherever the command was typed.
const typedPath = (path: string) => resolve(process.env.INIT_CWD ?? '', path);

const bar = new SingleBar(
  {
    format: '{bar} {percentage}% {step}',
    noTTYOutput: true,
    notTTYSchedule: 10_000,
    linewrap: true,
  },
  Presets.shades_classic,
);
const progress: Progress = (step, total) => {
  bar.stop();
  bar.start(total, 0, { step });
  return units => bar.increment(units);
};

const program = new Command('npm run town --');

program
  .command('make', { isDefault: true })
  .description('make a town folder from an OpenStreetMap extract (the default)')
  .argument('<file>', 'an .osm.pbf extract', typedPath)
  .requiredOption('--name <name>', "the town's name")
  .requiredOption('--time-zone <zone>', 'its IANA time zone, such as America/Mexico_City')
  .requiredOption('--out <dir>', 'the folder to make, or an earlier town to replace', typedPath)
  .option('--box <west,south,east,north>', "the service area (default: the extract's)", parseBox)
  .option('--no-tiles', "leave the map's tiles for later")
  .action(async (file: string, options) => {
    const { name } = await makeTown({ file, ...options }, progress).finally(() => bar.stop());
    console.log(`${name} is ready. Use it with TOWN_DIR=${options.out}`);
    if (!options.tiles) {
      console.log(`Before building the app, draw its tiles: npm run town -- tiles ${options.out}`);
    }
  });

program
  .command('tiles')
  .description('draw the tiles of a town folder')
  .argument('<dir>', 'the town folder', typedPath)
  .action(async (dir: string) => {
    await addTiles(dir, progress).finally(() => bar.stop());
    console.log(`The tiles of ${dir} are ready.`);
  });

program.addHelpText(
  'after',
  '\nExample:\n  npm run town -- oaxaca.osm.pbf --name Oaxaca --time-zone America/Mexico_City --out ../oaxaca',
);

// Leaving through `exit` lets a half-made folder be cleared away.
process.once('SIGINT', () => process.exit(130)).once('SIGTERM', () => process.exit(143));

await program.parseAsync().catch((error: unknown) => {
  const isPlain = error instanceof TownError || (error instanceof Error && 'syscall' in error);
  console.error(isPlain ? error.message : error);
  process.exitCode = 1;
});

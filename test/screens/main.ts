import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { languages } from '@huacal/contract';
import buildOnce from '../browser/support/buildOnce';
import { launchChromium } from '../browser/support/chromium';
import { seedDemo } from './demo';
import { runTour, views } from './runTour';
import { tours } from './tours';

const USAGE = `Usage: npm run screens -- DIR [--only TOUR[/SCENE]] [--language L] [--size S] [--density N]

Writes a picture of every screen and state to DIR, and fails on a fault in any of them.
Each filter may be repeated. SCENE is the start of a scene's name.

  --only      ${Object.keys(tours).join(', ')}
  --language  ${languages.join(', ')}
  --size      ${Object.keys(views).join(', ')}
  --density   pixels per dp; 2 unless given`;

function refuse(reason) {
  console.error(`${reason}\n\n${USAGE}`);
  process.exit(2);
}

function readArguments() {
  const all = choices => ({ type: 'string', multiple: true, default: [...choices] });
  try {
    return parseArgs({
      allowPositionals: true,
      options: {
        only: all(Object.keys(tours)),
        language: all(languages),
        size: all(Object.keys(views)),
        density: { type: 'string', default: '2' },
      },
    });
  } catch (error) {
    return refuse(error.message);
  }
}

const { values, positionals } = readArguments();
const wanted = values.only.map(filter => filter.split('/'));
const unknown = [
  ...wanted.map(([tour]) => tour).filter(tour => !tours[tour]),
  ...values.language.filter(language => !languages.includes(language)),
  ...values.size.filter(size => !views[size]),
  ...(Number(values.density) > 0 ? [] : [values.density]),
];
if (unknown.length > 0) {
  refuse(`Not known: ${unknown.join(', ')}.`);
}
if (positionals.length !== 1) {
  refuse('Name one folder for the pictures.');
}

const outDir = resolve(process.env.INIT_CWD ?? '', positionals[0]);
const browser = await launchChromium();
const [removeBuild, demo] = await Promise.all([buildOnce(), seedDemo()]);
try {
  for (const tour of new Set(wanted.map(([name]) => name))) {
    const walks = values.language.map(language =>
      runTour(tour, {
        browser,
        demo,
        builtDir: process.env.HUACAL_BUILT_DIR,
        language,
        viewNames: values.size,
        outDir,
        pixelRatio: Number(values.density),
        isWanted: scene =>
          wanted.some(([name, start = '']) => name === tour && scene.startsWith(start)),
      }),
    );
    const faults = (await Promise.all(walks)).flat();
    console.log([`${faults.length > 0 ? '✗' : '✓'} ${tour}`, ...faults].join('\n  '));
    process.exitCode ||= faults.length > 0 ? 1 : 0;
  }
  console.log(`The pictures are in ${outDir}`);
} finally {
  await Promise.all([browser.close(), demo.remove(), removeBuild()]);
}

import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { languages } from '@huacal/contract';
import buildOnce from '../browser/support/buildOnce';
import { launchChromium } from '../browser/support/chromium';
import { createPagePool } from '../browser/support/pagePool';
import { seedDemo } from './demoServer';
import { flows } from './flows';
import { writeOverview } from './overview';
import { runFlow, viewports } from './runFlow';

const CHOICES = {
  flow: Object.keys(flows),
  language: [...languages],
  size: Object.keys(viewports),
};

const USAGE = `Usage: npm run screens -- DIR [--flow FLOW] [--language LANGUAGE] [--size SIZE]

Writes a screenshot of every screen and state to DIR. Exits with 1 on a layout or accessibility
violation. A run of all flows in es at 390x844 also writes DIR/screens.png, the README's image.
Each option restricts the run and may be repeated.

  --flow      ${CHOICES.flow.join(', ')}
  --language  ${CHOICES.language.join(', ')}
  --size      ${CHOICES.size.join(', ')}`;

function parseArguments() {
  const options = Object.fromEntries(
    Object.entries(CHOICES).map(([name, choices]) => [
      name,
      { type: 'string', multiple: true, default: choices },
    ]),
  );
  try {
    const { values, positionals } = parseArgs({ options, allowPositionals: true });
    for (const [name, choices] of Object.entries(CHOICES)) {
      const invalidValue = values[name].find(value => !choices.includes(value));
      if (invalidValue !== undefined) {
        throw new Error(`Invalid value "${invalidValue}" for --${name}.`);
      }
    }
    if (positionals.length !== 1) {
      throw new Error(`Expected 1 output directory, received ${positionals.length}.`);
    }
    return { ...values, outputDirectory: resolve(process.env.INIT_CWD ?? '', positionals[0]) };
  } catch (error) {
    console.error(`${error.message}\n\n${USAGE}`);
    process.exit(2);
  }
}

const { outputDirectory, ...filters } = parseArguments();
const browser = await launchChromium();
const [removeBuild, demo] = await Promise.all([buildOnce(), seedDemo()]);
const flowOptions = {
  pagePool: createPagePool(browser),
  demo,
  buildDirectory: process.env.HUACAL_BUILT_DIR,
  viewportNames: filters.size,
  outputDirectory,
  pixelRatio: 2,
};
try {
  for (const flowName of filters.flow) {
    const runs = filters.language.map(language => runFlow(flowName, { ...flowOptions, language }));
    const violations = (await Promise.all(runs)).flat();
    console.log([`${violations.length > 0 ? '✗' : '✓'} ${flowName}`, ...violations].join('\n  '));
    if (violations.length > 0) {
      process.exitCode = 1;
    }
  }
  const hasOverviewScreens =
    CHOICES.flow.every(flowName => filters.flow.includes(flowName)) &&
    filters.language.includes('es') &&
    filters.size.includes('390x844');
  if (hasOverviewScreens && !process.exitCode) {
    const screenshotDirectory = join(outputDirectory, 'es', '390x844');
    await writeOverview(browser, screenshotDirectory, join(outputDirectory, 'screens.png'));
  }
  console.log(`Screenshots written to ${outputDirectory}`);
} finally {
  await Promise.all([browser.close(), demo.remove(), removeBuild()]);
}

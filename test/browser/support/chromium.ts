import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from '@playwright/test';

// The headless shell opens a context with less than half the CPU time of the full browser.
const HEADLESS_SHELL = 'chromium-headless-shell';
const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findOnPath = names =>
  names
    .flatMap(name => process.env.PATH.split(delimiter).map(dir => join(dir, name)))
    .find(existsSync);

export function launchChromium({ headless = true, args = [] } = {}) {
  const executablePath =
    process.env.CHROMIUM_PATH ?? findOnPath(headless ? [HEADLESS_SHELL, ...NAMES] : NAMES);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its program.');
  }
  return chromium.launch({
    executablePath,
    headless,
    // Calls get a microphone that plays a tone, and may use a relay on loopback.
    args: [
      '--use-fake-device-for-media-stream',
      '--use-fake-ui-for-media-stream',
      '--allow-loopback-in-peer-connection',
      // Software compositing is cheaper than an emulated GPU.
      ...(headless ? ['--disable-gpu'] : []),
      ...args,
    ],
  });
}

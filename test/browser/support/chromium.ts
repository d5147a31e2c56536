import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const onPath = () =>
  NAMES.flatMap(name => process.env.PATH.split(delimiter).map(dir => join(dir, name))).find(
    existsSync,
  );

export function launchChromium({ headless = true } = {}) {
  const executablePath = process.env.CHROMIUM_PATH ?? onPath();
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
    ],
  });
}

import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { palette } from '../../src/theme/palette';

const PANELS = [
  { flowName: 'shopping', screenName: 'home', role: 'Customer', caption: 'Find a store' },
  { flowName: 'shopping', screenName: 'store', role: 'Customer', caption: 'Fill the cart' },
  { flowName: 'checkout', screenName: 'cash', role: 'Customer', caption: 'Pay cash or card' },
  { flowName: 'tracking', screenName: 'on-the-way', role: 'Customer', caption: 'Follow it live' },
  { flowName: 'kitchen', screenName: 'new', role: 'Store', caption: 'Take orders' },
  { flowName: 'delivery', screenName: 'offers', role: 'Driver', caption: 'Deliver and earn' },
];

const FONT_PATH = join(import.meta.dirname, '../../src/assets/fonts/NotoSansMono-Bold.ttf');

const STYLES = `
  body { display: flex; gap: 32px; width: max-content; margin: 0; padding: 52px 56px 64px;
    background: #FFF8F0; color: ${palette.ink}; font: 32px/44px Mono; text-align: center; }
  small { display: block; color: ${palette.brandText}; font-size: 22px; line-height: 30px;
    letter-spacing: 2px; text-transform: uppercase; }
  figure { position: relative; margin: 24px 0 0; padding: 10px; border-radius: 58px;
    background: ${palette.ink}; }
  figure::after { content: ''; position: absolute; top: 21px; left: 150px; width: 110px;
    height: 30px; border-radius: 15px; background: ${palette.ink}; }
  img { display: block; width: 390px; border-radius: 48px; }`;

/** Writes the README's image to `outputPath`, from the 390×844 files in `screenshotDirectory`. */
export async function writeOverview(browser, screenshotDirectory, outputPath) {
  const fileNames = await readdir(screenshotDirectory);

  async function renderPanel({ flowName, screenName, role, caption }) {
    const pattern = new RegExp(`^${flowName}-\\d+-${screenName}\\.png$`);
    const fileName = fileNames.find(name => pattern.test(name));
    const image = await readFile(join(screenshotDirectory, fileName), 'base64');
    return `<div><small>${role}</small>${caption}
      <figure><img src="data:image/png;base64,${image}"></figure></div>`;
  }

  const font = await readFile(FONT_PATH, 'base64');
  const panels = await Promise.all(PANELS.map(renderPanel));
  const page = await browser.newPage();
  await page.setContent(`<!doctype html>
    <style>@font-face { font-family: Mono; src: url(data:font/ttf;base64,${font}); }${STYLES}</style>
    ${panels.join('')}`);
  const screenshot = await page.locator('body').screenshot();
  await page.close();
  await sharp(screenshot).png({ palette: true, dither: 0.5 }).toFile(outputPath);
}

import { findViolations } from '../screens/findViolations';
import { expect, test } from './support/fixtures';

const TARGET_STYLE = 'width: 44px; height: 44px';

const cases = [
  { expected: 'has no role', html: '<div tabindex="0" style="cursor: pointer">Pay</div>' },
  { expected: 'has no label', html: `<div role="button" style="${TARGET_STYLE}"></div>` },
  { expected: 'below 44', html: '<div role="button" style="height: 43px">Pay</div>' },
  { expected: 'outside a Text', html: '<div class="css-view">0</div>' },
  { expected: 'raw key', html: '<div dir="auto">checkout.place</div>' },
  {
    expected: 'overflows',
    html: '<div style="width: 20px"><div dir="auto" style="width: 60px">Total</div></div>',
  },
  {
    expected: 'split across lines',
    html: '<div dir="auto" style="width: 20px; overflow-wrap: break-word">Efectivo</div>',
  },
  {
    expected: 'is truncated',
    html: '<div dir="auto" style="width: 20px; overflow: hidden">$1,250.50</div>',
  },
];

for (const { expected, html } of cases) {
  test(`the screen check reports "${expected}"`, async ({ page }) => {
    await page.setContent(html);
    expect(await findViolations(page)).toEqual([expect.stringContaining(expected)]);
  });
}

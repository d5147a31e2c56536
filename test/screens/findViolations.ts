import {
  findControlViolations,
  findUnwrappedTextViolations,
  getVisibleElements,
  measureTexts,
} from './pageScripts';
import { translations } from './translations';

const OVERFLOW_TOLERANCE_DP = 2;
/** A longer word cannot fit one line of a narrow column, so it may be split. */
const MAX_UNSPLIT_WORD_LENGTH = 14;
/** An unfilled placeholder, a JavaScript value, a snake_case code or a UUID. */
const RAW_VALUE_PATTERN =
  /\{\{|\bundefined\b|\bnull\b|\bNaN\b|\[object |\b[a-z]+_[a-z_]+\b|[\da-f]{8}-[\da-f]{4}-/;

const translatedTexts = new Set(translations.map(({ text }) => text));
// A single lowercase key, such as "open", is indistinguishable from an English word.
const translationKeys = new Set(
  translations.map(({ key }) => key).filter(key => /[.A-Z]/.test(key)),
);

const isRawText = text =>
  RAW_VALUE_PATTERN.test(text) || text.split(/[\s,:]+/).some(word => translationKeys.has(word));

function findClippingViolations({ text, overflowDp, splitWords, isTruncated }) {
  const violations = splitWords
    .filter(word => word.length <= MAX_UNSPLIT_WORD_LENGTH)
    .map(word => `word "${word}" is split across lines`);
  if (overflowDp > OVERFLOW_TOLERANCE_DP) {
    violations.push(`text "${text}" overflows its container by ${Math.round(overflowDp)} dp`);
  }
  // User content may end in an ellipsis. The app's own text and amounts may not.
  if (isTruncated && (translatedTexts.has(text) || /\$\d/.test(text))) {
    violations.push(`text "${text}" is truncated`);
  }
  return violations;
}

/** Reports inaccessible controls, and unwrapped, clipped or untranslated text on the current screen. */
export async function findViolations(page) {
  const elements = await page.evaluateHandle(getVisibleElements);
  const controlViolations = await elements.evaluate(findControlViolations);
  const unwrappedTextViolations = await elements.evaluate(findUnwrappedTextViolations);
  const measurements = await elements.evaluate(measureTexts);
  const labels = await elements.evaluate(all =>
    all.flatMap(element => [element.ariaLabel, element.placeholder]).filter(Boolean),
  );
  await elements.dispose();

  const rawTexts = [...measurements.map(({ text }) => text), ...labels].filter(isRawText);
  return [
    ...new Set([
      ...controlViolations,
      ...unwrappedTextViolations,
      ...measurements.flatMap(findClippingViolations),
      ...rawTexts.map(text => `text "${text}" contains a raw key or value`),
    ]),
  ];
}

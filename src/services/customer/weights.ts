import { formatGrams, limits } from '@huacal/contract';

const COMMON_GRAMS = [250, 500, 1_000, 2_000];
const INITIAL_GRAMS = 500;

const getMaxGrams = (stepGrams: number) => limits.lineGrams - (limits.lineGrams % stepGrams);

/** The orderable weight that is nearest to `grams`. */
export const roundToStep = (stepGrams: number, grams = INITIAL_GRAMS): number =>
  Math.min(Math.max(1, Math.round(grams / stepGrams)) * stepGrams, getMaxGrams(stepGrams));

export const listCommonWeights = (stepGrams: number): number[] => [
  ...new Set(COMMON_GRAMS.map(grams => roundToStep(stepGrams, grams))),
];

/** The props that make a `Stepper` count grams. */
export const getWeightStepperProps = (stepGrams: number) => ({
  step: stepGrams,
  max: getMaxGrams(stepGrams),
  format: formatGrams,
  wide: true,
});

/** Announces a step of `total` units, and returns the function that counts them off. */
export type Progress = (step: string, total: number) => (units: number) => void;

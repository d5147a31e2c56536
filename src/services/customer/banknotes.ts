const NOTES_CENTS = [50_00, 100_00, 500_00, 200_00, 1000_00];
const SUGGESTIONS = 3;

/** Round sums above the total that a person is likely to have in notes. */
export function likelyPayments(totalCents: number): number[] {
  const sums = NOTES_CENTS.map(note => (Math.floor(totalCents / note) + 1) * note);
  return [...new Set(sums)].slice(0, SUGGESTIONS).sort((one, other) => one - other);
}

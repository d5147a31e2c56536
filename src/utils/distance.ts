/** `600 m` or `1.2 km`: as exact as a pin on a map deserves. */
export function formatDistance(meters: number): string {
  const rounded = Math.max(50, Math.round(meters / 50) * 50);
  return rounded < 1000 ? `${rounded} m` : `${(meters / 1000).toFixed(1)} km`;
}

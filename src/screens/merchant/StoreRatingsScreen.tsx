export function StoreRatingsScreen() {
  return null;
}

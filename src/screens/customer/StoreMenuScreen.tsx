export function StoreMenuScreen() {
  return null;
}

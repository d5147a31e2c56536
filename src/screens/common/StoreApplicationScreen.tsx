export function StoreApplicationScreen() {
  return null;
}

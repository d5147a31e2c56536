export function StoreSettingsScreen() {
  return null;
}

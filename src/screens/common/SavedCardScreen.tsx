export function SavedCardScreen() {
  return null;
}

export function MenuImportScreen() {
  return null;
}

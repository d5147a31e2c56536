export function MenuEditorScreen() {
  return null;
}

export function AddressEditorScreen() {
  return null;
}

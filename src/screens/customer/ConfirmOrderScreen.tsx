export function ConfirmOrderScreen() {
  return null;
}

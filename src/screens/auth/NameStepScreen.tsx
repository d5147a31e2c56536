export function NameStepScreen() {
  return null;
}

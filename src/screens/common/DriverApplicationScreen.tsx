export function DriverApplicationScreen() {
  return null;
}

export function TrackingScreen() {
  return null;
}

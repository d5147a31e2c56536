export function ActiveDeliveryScreen() {
  return null;
}

export function BasketScreen() {
  return null;
}

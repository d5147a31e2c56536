export function PhoneNumberScreen() {
  return null;
}

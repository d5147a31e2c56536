/** A setting's address with no trailing slash. Anything but https is refused. */
export function httpsAddress(setting: string, value: string): string {
  const rest = /^https:\/\/([^\s/]\S*?)\/*$/i.exec(value.trim())?.[1];
  if (!rest) {
    throw new Error(`${setting} must be an https:// address, and is "${value}".`);
  }
  return `https://${rest}`;
}

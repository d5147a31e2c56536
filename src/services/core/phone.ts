import type { Ports } from '../../ports';

let handedIn: Ports | undefined;

export function plugInPhone(ports: Ports): void {
  handedIn = ports;
}

/** The ports that the entry handed to `App`. Call it at use, never while a module loads. */
export function phone(): Ports {
  if (!handedIn) {
    throw new Error('A port was used before App received its ports.');
  }
  return handedIn;
}

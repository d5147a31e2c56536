import type { Ports } from '../../ports';

let currentPorts: Ports | undefined;

export function setPorts(ports: Ports): void {
  currentPorts = ports;
}

/** Returns the ports that the entry passed to `App`. Never call it while a module loads. */
export function getPorts(): Ports {
  if (!currentPorts) {
    throw new Error('getPorts() was called before setPorts().');
  }
  return currentPorts;
}

import { NativeModules } from 'react-native';

/**
 * Android only. A foreground service does not keep the CPU running, and JavaScript timers, such as
 * the socket's ping timeout and reconnection backoff, stop while it is suspended.
 */
export function setWakeLockHeld(isHeld: boolean): void {
  NativeModules.WakeLock.setHeld(isHeld);
}

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const KEEP_AWAKE_TAG = 'openStore';

let isTagActive = false;

export function setAutoLockPrevented(isPrevented: boolean): void {
  isTagActive = isPrevented;
  const update = isPrevented ? activateKeepAwakeAsync : deactivateKeepAwake;
  update(KEEP_AWAKE_TAG).catch(() => undefined);
}

export const isAutoLockPrevented = (): boolean => isTagActive;

import type { Point } from '@huacal/contract';
import { useEffect, useState } from 'react';
import { phone } from '../services/core/phone';
import { useForegroundCount } from './useForegroundCount';

/** A permission can be taken away in Settings at any time, so it is read at every return. */
export function useLocationPermission() {
  const [isMissing, setMissing] = useState(false);
  const returns = useForegroundCount();
  useEffect(() => {
    void phone()
      .location.isAllowed('background')
      .then(isAllowed => setMissing(!isAllowed));
  }, [returns]);
  return { isMissing, openSettings: () => phone().device.openSettings() };
}

/** The phone's own fix, for when the server cannot send it back. */
export function useOwnPosition(isWanted: boolean): Point | undefined {
  const [position, setPosition] = useState<Point>();
  useEffect(() => {
    if (!isWanted) {
      return setPosition(undefined);
    }
    return phone().location.watch(setPosition, () => setPosition(undefined));
  }, [isWanted]);
  return position;
}

import type { Point } from '@huacal/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { getPorts } from '../../services/core/ports';
import { useForegroundCount } from '../shared/useForegroundCount';

/** A permission can be taken away in Settings at any time, so it is read at every return. */
export function useLocationPermission() {
  const [isMissing, setMissing] = useState(false);
  const [hasAsked, setAsked] = useState(false);
  const isFocused = useIsFocused();
  const returns = useForegroundCount();
  useEffect(() => {
    void getPorts()
      .location.isAllowed('background')
      .then(isAllowed => setMissing(!isAllowed));
  }, [returns, isFocused]);

  async function ask() {
    setMissing((await getPorts().location.ask('background')) !== 'granted');
    setAsked(true);
  }
  return { isMissing, hasAsked, ask, openSettings: () => getPorts().device.openSettings() };
}

/** The phone's own fix, for when the server cannot send it back. */
export function useOwnPosition(isWanted: boolean): Point | undefined {
  const [position, setPosition] = useState<Point>();
  useEffect(() => {
    if (!isWanted) {
      return setPosition(undefined);
    }
    return getPorts().location.watch(setPosition, () => setPosition(undefined));
  }, [isWanted]);
  return position;
}

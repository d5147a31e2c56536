import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

export function useIsKeyboardUp(): boolean {
  const [isUp, setUp] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setUp(true)),
      Keyboard.addListener('keyboardDidHide', () => setUp(false)),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);
  return isUp;
}

import { translator } from '../../copy';
import type { Cleanup } from './cacheEffects';

export function onLanguageChange(listener: () => void): Cleanup {
  translator.on('languageChanged', listener);
  return () => translator.off('languageChanged', listener);
}

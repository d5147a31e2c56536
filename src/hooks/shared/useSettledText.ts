import { useEffect, useState } from 'react';

const PAUSE_MS = 250;

/** The text once typing pauses, so that a search costs one call and not one a letter. */
export function useSettledText(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return text === '' ? '' : settled;
}

import { parseStoreLink } from '@huacal/contract';
import { useCallback, useEffect, useState } from 'react';
import { getPorts } from '../../services/core/ports';

/** The slug of the last store link that reached the app. It waits here through sign-in. */
export function useIncomingStoreLink() {
  const [slug, setSlug] = useState<string>();
  useEffect(() => getPorts().device.watchLinks(url => setSlug(parseStoreLink(url))), []);
  const clear = useCallback(() => setSlug(undefined), []);
  return { slug, clear };
}

export type IncomingStoreLink = ReturnType<typeof useIncomingStoreLink>;

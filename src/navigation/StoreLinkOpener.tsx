import { useEffect } from 'react';
import type { IncomingStoreLink } from '../hooks/shared/useIncomingStoreLink';
import { openStoreLink } from './shortcuts';

/** Mounted once the user has signed in and has a name. */
export function StoreLinkOpener({ slug, clear }: IncomingStoreLink) {
  useEffect(() => {
    if (slug) {
      clear();
      openStoreLink(slug);
    }
  }, [slug, clear]);
  return null;
}

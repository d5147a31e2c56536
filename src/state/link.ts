import { create } from 'zustand';

interface Link {
  /** `unreachable`: the phone has internet, yet our server does not answer. */
  status: 'online' | 'noInternet' | 'unreachable';
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
}

export const useLink = create<Link>(() => ({ status: 'online', clockOffsetMs: 0 }));

export const useIsOnline = (): boolean => useLink(link => link.status === 'online');

/** Epoch milliseconds by the server's clock, since a phone's own may be set wrong. */
export const serverNow = (): number => Date.now() + useLink.getState().clockOffsetMs;

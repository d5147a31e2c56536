import { useLink } from '../../state/link';
import { onServerEvent } from '../core/connection';
import { scheduleRepeatingTask } from '../core/scheduler';
import { refreshReleases, refreshReleasesIfListed } from '../driver/releases.service';
import { moveDriver } from './liveRoute';
import { cachedOpenOrders, forgetOrder, refreshOpenOrders, rememberOrder } from './orderCache';

/** A server that dies between a commit and its event leaves the socket open and the phone unaware. */
const SAFETY_NET_MS = 60_000;

/** Keeps the cached orders current until the returned function is called. */
export function followOrders({ hasStore }: { hasStore: boolean }): () => void {
  const cancelPolling = scheduleRepeatingTask(() => {
    const expectsNews = hasStore || cachedOpenOrders().length > 0;
    if (expectsNews && useLink.getState().status !== 'noInternet') {
      void refreshOpenOrders();
    }
  }, SAFETY_NET_MS);
  const stops = [
    cancelPolling,
    onServerEvent('order:changed', rememberOrder),
    onServerEvent('order:gone', ({ orderId, version }) => forgetOrder(orderId, version)),
    onServerEvent('order:changed', refreshReleasesIfListed),
    onServerEvent('order:gone', refreshReleases),
    onServerEvent('order:position', moveDriver),
  ];
  return () => stops.forEach(stop => stop());
}

import { useQuery } from '@tanstack/react-query';
import { releasesQuery } from '../../services/driver/releases.service';
import { dismissRelease, getReleaseKey, useDelivery } from '../../state/delivery';

/** The orders that were recently taken from the driver, less those that they have dismissed. */
export function useReleases() {
  const { data = [] } = useQuery(releasesQuery);
  const dismissedKeys = useDelivery(state => state.dismissedReleaseKeys);
  const releases = data.filter(release => !dismissedKeys.includes(getReleaseKey(release)));
  return { releases, dismiss: dismissRelease };
}

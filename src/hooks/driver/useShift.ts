import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { getPorts } from '../../services/core/ports';
import { driverQuery, updateDriver } from '../../services/driver/driver.service';
import { runWithBackgroundNeed } from '../../state/background';

type Obstacle = 'unexplained' | 'refused' | 'notFound';

const goOnline = (): Promise<Obstacle | undefined> =>
  runWithBackgroundNeed('goingOnline', async () => {
    const fix = await getPorts()
      .location.current()
      .catch(() => undefined);
    if (!fix) {
      return 'notFound';
    }
    await updateDriver({ online: true, lat: fix.point.lat, lng: fix.point.lng });
  });

/** The online switch. The app explains background location before the system asks for it. */
export function useShift() {
  const query = useQuery(driverQuery);
  const [obstacle, setObstacle] = useState<Obstacle>();
  const change = useMutation({
    mutationFn: (attempt: () => Promise<Obstacle | void>) => attempt(),
    onMutate: () => setObstacle(undefined),
    onSuccess: met => setObstacle(met ?? undefined),
  });

  const setOnline = (online: boolean) =>
    change.mutate(async () => {
      if (!online) {
        return updateDriver({ online });
      }
      return (await getPorts().location.isAllowed('background')) ? goOnline() : 'unexplained';
    });

  const askForLocation = () =>
    change.mutate(async () =>
      (await getPorts().location.ask('background')) === 'granted' ? goOnline() : 'refused',
    );

  return {
    query,
    setOnline,
    askForLocation,
    obstacle,
    dismissObstacle: () => setObstacle(undefined),
    isChanging: change.isPending,
    failure: change.error?.message,
  };
}

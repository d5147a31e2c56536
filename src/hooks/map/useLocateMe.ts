import { isInBox, type Point } from '@huacal/contract';
import { useMutation } from '@tanstack/react-query';
import { getPorts } from '../../services/core/ports';
import { useTown } from '../shared/useTown';

type LocateFault = 'denied' | 'blocked' | 'lost' | 'imprecise' | 'outside';

/** A less accurate fix could put the pin on another block. */
const MAX_ACCURACY_METERS = 100;

/** Finds the phone's place in town, or why it has none. */
export function useLocateMe(onFound: (point: Point, wasAsked: boolean) => void) {
  const { box } = useTown();
  const search = useMutation({
    async mutationFn(wasAsked: boolean): Promise<LocateFault | null> {
      const { location } = getPorts();
      if (!(await location.isAllowed('foreground'))) {
        const answer = wasAsked ? await location.ask('foreground') : 'denied';
        if (answer !== 'granted') {
          return answer;
        }
      }
      const fix = await location.current().catch(() => null);
      if (!fix) {
        return 'lost';
      }
      if (fix.accuracyMeters > MAX_ACCURACY_METERS) {
        return 'imprecise';
      }
      if (!isInBox(fix.point, box)) {
        return 'outside';
      }
      onFound(fix.point, wasAsked);
      return null;
    },
  });

  return {
    /** Unless the person asked for it, it raises no prompt and reports no fault. */
    locate: search.mutate,
    isLocating: search.isPending && search.variables,
    fault: search.variables ? search.data : null,
    forgetFault: search.reset,
    openSettings: () => getPorts().device.openSettings(),
  };
}

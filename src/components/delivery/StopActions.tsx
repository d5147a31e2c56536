import { canTransition, type Stop } from '@huacal/contract';
import { ReportProblem } from '../problem/ReportProblem';
import { DeliverButton, PickUpButton } from './DeliveryButtons';
import { NobodyAtDoor, ReleaseOrder } from './DeliverySetbacks';

/** What completes the current stop. It is pinned at the foot of the screen. */
export function StopActions({ stop: { kind, order } }: { stop: Stop }) {
  return kind === 'pickup' ? <PickUpButton order={order} /> : <DeliverButton order={order} />;
}

/** What the driver can do when the current stop cannot be completed. */
export function StopSetbackActions({ stop: { order } }: { stop: Stop }) {
  return (
    <>
      {canTransition(order, 'driver', 'release') && <ReleaseOrder order={order} />}
      {canTransition(order, 'driver', 'reportNobody') && <NobodyAtDoor order={order} />}
      <ReportProblem order={order} role="driver" />
    </>
  );
}

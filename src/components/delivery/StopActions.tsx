import { canReportRefusal, canTransition, type Stop } from '@huacal/contract';
import { ReportProblem } from '../problem/ReportProblem';
import { DeliverButton, HandBackButton, PickUpButton } from './DeliveryButtons';
import { CancelAtDoor, NobodyAtDoor, ReleaseOrder } from './DeliverySetbacks';

const STOP_BUTTONS = { pickup: PickUpButton, dropoff: DeliverButton, return: HandBackButton };

/** What completes the current stop. It is pinned at the foot of the screen. */
export function StopActions({ stop: { kind, order } }: { stop: Stop }) {
  const StopButton = STOP_BUTTONS[kind];
  return <StopButton order={order} />;
}

/** What the driver can do when the current stop cannot be completed. */
export function StopSetbackActions({ stop: { kind, order } }: { stop: Stop }) {
  return (
    <>
      {canTransition(order, 'driver', 'release') && <ReleaseOrder order={order} />}
      {kind === 'dropoff' && <NobodyAtDoor order={order} />}
      {kind === 'dropoff' && canReportRefusal(order) && (
        <CancelAtDoor order={order} kind="refusal" />
      )}
      <ReportProblem order={order} role="driver" />
    </>
  );
}

/** Longer than a double tap, and shorter than reading a new control and aiming at it. */
const REACTION_TIME_MS = 450;
/** Half a touch target: two taps this close were aimed at the same thing. */
const SAME_POINT_RADIUS = 22;

export interface Tap {
  time: number;
  /** Window coordinates. An activation by a screen reader has none. */
  x?: number;
  y?: number;
  controlId: string;
  /** When the control last appeared, moved or took another meaning. */
  changedAt: number;
  /** Consecutive taps with the same `repeatKey` are all accepted, however fast they are. */
  repeatKey?: string;
}

const getDistance = ({ x = NaN, y = NaN }: Tap, other: Tap) =>
  Math.hypot(x - (other.x ?? NaN), y - (other.y ?? NaN));

/** Tells the taps that a user aimed at a control from those that only landed on it. */
export class TapFilter {
  private lastAccepted?: Tap;

  acceptTap(tap: Tap): boolean {
    const previous = this.lastAccepted;
    if (previous && tap.time - previous.time < REACTION_TIME_MS) {
      if (tap.repeatKey !== undefined && tap.repeatKey === previous.repeatKey) {
        this.lastAccepted = tap;
        return true;
      }
      if (tap.controlId === previous.controlId || getDistance(tap, previous) < SAME_POINT_RADIUS) {
        // Restarts the interval, so that the third tap of a burst is rejected too.
        this.lastAccepted = { ...previous, time: tap.time };
        return false;
      }
    }
    if (tap.time - tap.changedAt < REACTION_TIME_MS) {
      return false;
    }
    this.lastAccepted = tap;
    return true;
  }
}

import type { AddressSnapshot, Order, Point } from '@huacal/contract';
import type { ActionBody } from './orderActions';

type Correction = ActionBody<'correctAddress'>;

const FIELDS = ['text', 'reference', 'lat', 'lng'] as const;

/** Returns only the edited fields, so that saving keeps what another phone has corrected. */
export const diffAddress = (
  before: AddressSnapshot,
  { text, reference }: Pick<Correction, 'text' | 'reference'>,
  movedPin?: Point,
): Correction => ({
  ...(text !== before.text && { text }),
  ...(reference !== before.reference && { reference }),
  ...(movedPin && { lat: movedPin.lat, lng: movedPin.lng }),
});

export const isCorrectionApplied = ({ addressSnapshot }: Order, correction: Correction): boolean =>
  FIELDS.every(field => !(field in correction) || correction[field] === addressSnapshot?.[field]);

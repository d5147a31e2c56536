import type { LineEditor } from '../../hooks/customer/useLineEditor';
import type { CartStore } from '../../services/customer/cart';
import { ItemSheet } from './ItemSheet';

/** The Item sheet of the cart line that `editor` has opened. */
export function CartLineSheet({ store, editor }: { store: CartStore; editor: LineEditor }) {
  const { subject, key, visible, close } = editor.sheet;
  return subject ? (
    <ItemSheet key={key} store={store} {...subject} visible={visible} onClose={close} />
  ) : null;
}

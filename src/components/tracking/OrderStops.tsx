import type { Order } from '@huacal/contract';
import House from 'lucide-react-native/icons/house';
import Store from 'lucide-react-native/icons/store';
import { RowGroup } from '../account/RowGroup';
import { ListRow } from '../shared';

export function OrderStops({ order: { store, addressSnapshot: address } }: { order: Order }) {
  return (
    <RowGroup>
      <ListRow icon={Store} label={store.name} detail={store.addressText ?? undefined} />
      {address && (
        <ListRow
          icon={House}
          label={address.label}
          detail={[address.text, address.reference].filter(Boolean).join('\n')}
        />
      )}
    </RowGroup>
  );
}

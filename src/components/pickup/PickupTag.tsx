import type { Order } from '@huacal/contract';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';
import { Tag } from '../shared';

export function PickupTag({ order }: { order: Order }) {
  const { t } = useTranslation('pickup');
  return order.fulfillment === 'pickup' && <Tag tone="brand" icon={ShoppingBag} label={t('tag')} />;
}

import {
  canReportCannotPrepare,
  canTransition,
  type Order,
  type OrderItem,
} from '@huacal/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSheet } from '../../../hooks/shared/useSheet';
import { space } from '../../../theme';
import { OrderLines } from '../../order';
import { Button, IconButton } from '../../shared';
import { RejectOrder } from '../dashboard/RejectOrder';
import { AmendSheet } from './AmendSheet';

/**
 * An accepted order's lines. Most orders go out as placed, so the controls that amend or cancel one
 * stay behind a link. Weighing is routine, so a line sold by the kilo always has its button.
 */
export function AmendableLines({ order }: { order: Order }) {
  const { t } = useTranslation('amend');
  const [isEditing, setEditing] = useState(false);
  const sheet = useSheet<string>();
  const sheetItem = order.items.find(({ id }) => id === sheet.subject);
  const canAmend = canTransition(order, 'store', 'amend');
  const isCollapsed = canAmend && !isEditing;

  function renderEditButton(item: OrderItem) {
    const name = `${item.nameSnapshot}, ${item.sectionName}`;
    const openSheet = () => sheet.open(item.id);
    if (isEditing) {
      const label = t('line.edit', { name });
      return <IconButton icon={Pencil} variant="tint" label={label} onPress={openSheet} />;
    }
    if (item.grams !== null && item.qty > 0) {
      const label = t('line.weigh', { name });
      return <IconButton icon={Scale} variant="tint" label={label} onPress={openSheet} />;
    }
    return null;
  }

  return (
    <>
      <OrderLines
        items={order.items}
        prices={false}
        renderAction={canAmend ? renderEditButton : undefined}
      />
      {isCollapsed && (
        <Button
          compact
          variant="link"
          icon={Pencil}
          label={t('start')}
          style={styles.link}
          onPress={() => setEditing(true)}
        />
      )}
      {!isCollapsed && canReportCannotPrepare(order) && <RejectOrder order={order} />}
      {sheetItem && (
        <AmendSheet
          key={sheet.key}
          order={order}
          item={sheetItem}
          visible={sheet.visible}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The link's touch target overlaps the card's gaps.
  link: { alignSelf: 'flex-start', marginVertical: -space.sm },
});

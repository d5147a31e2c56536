import {
  formatMeasure,
  formatPesos,
  formatProductPrice,
  getAgreedValues,
  getLineTotal,
  type OrderItem,
} from '@huacal/contract';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette, radius, size, space, tones } from '../../theme';
import { AppText, Column, Row } from '../shared';
import { LineChange } from './LineChange';

interface OrderLinesProps {
  items: OrderItem[];
  prices?: boolean;
  /** Renders a control at the end of each line. */
  renderAction?: (item: OrderItem) => ReactNode;
}

export const OrderLines = memo(function OrderLinesBody({
  items,
  prices = true,
  renderAction,
}: OrderLinesProps) {
  return (
    <Column role="list" gap="sm">
      {items.map(item => (
        <Row key={item.id} role="listitem" top>
          <Line item={item} prices={prices} />
          {renderAction?.(item)}
        </Row>
      ))}
    </Column>
  );
});

function Line({ item, prices }: { item: OrderItem; prices: boolean }) {
  const { t } = useTranslation('order');
  const isRemoved = item.qty === 0;
  // A removed line shows what it held, struck out.
  const values = isRemoved ? getAgreedValues(item) : item;
  const struck = isRemoved && styles.struck;
  const { kiloPriceCents: priceCents } = item;
  const kiloPrice =
    prices && priceCents !== null && formatProductPrice({ priceCents, soldBy: 'weight' });
  const caption = [item.sectionName, kiloPrice].filter(Boolean).join(' · ');

  return (
    <Row accessible top style={styles.line}>
      <View style={[styles.quantity, isRemoved && styles.removedQuantity]}>
        <AppText
          variant="caption"
          weight="bold"
          color={isRemoved ? 'muted' : 'brandText'}
          style={struck}
        >
          {formatMeasure(values)}
        </AppText>
      </View>
      <Column grow gap="xs" style={styles.words}>
        <Column>
          <Row top wrap style={styles.summary}>
            <AppText
              weight="medium"
              color={isRemoved ? 'muted' : 'ink'}
              style={[styles.name, struck]}
            >
              {item.nameSnapshot}
            </AppText>
            {prices && (
              <AppText color="muted" style={struck}>
                {formatPesos(getLineTotal(values))}
              </AppText>
            )}
          </Row>
          {caption ? (
            <AppText variant="caption" color="muted">
              {caption}
            </AppText>
          ) : null}
        </Column>
        {item.options.length > 0 && (
          <AppText variant="caption" color="muted">
            {choicesByGroup(item)}
          </AppText>
        )}
        {item.note && !isRemoved ? (
          <Row top aria-label={t('note', { note: item.note })} role="note" style={styles.note}>
            <MessageSquareText size={size.smallIcon} color={palette.amber} />
            <AppText variant="caption" color="amber" style={styles.noteText}>
              {item.note}
            </AppText>
          </Row>
        ) : null}
        <LineChange item={item} />
      </Column>
    </Row>
  );
}

/** One line a group, since "Sí" or "Grande" means nothing to a cook without it. */
function choicesByGroup({ options }: OrderItem): string {
  const groups = new Map<string, string[]>();
  options.forEach(({ group, name }) => groups.set(group, [...(groups.get(group) ?? []), name]));
  return [...groups].map(([group, names]) => `${group}: ${names.join(', ')}`).join('\n');
}

const styles = StyleSheet.create({
  quantity: {
    minWidth: 28,
    alignItems: 'center',
    padding: space.xs,
    borderRadius: radius.tag,
    backgroundColor: palette.brandTint,
  },
  removedQuantity: { backgroundColor: palette.chip },
  struck: { textDecorationLine: 'line-through' },
  line: { flex: 1 },
  summary: { rowGap: space.none },
  name: { flexGrow: 1, flexBasis: '60%' },
  words: { paddingTop: space.xxs },
  note: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.tag,
    borderWidth: 1,
    borderColor: tones.amber.tint,
    backgroundColor: tones.amber.wash,
  },
  noteText: { flexShrink: 1 },
});

import { formatPesos, type OrderItem } from '@huacal/contract';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette, radius, size, space, tones } from '../../theme';
import { AppText, Column, Row } from '../shared';

export const OrderLines = memo(function OrderLinesBody({
  items,
  prices = true,
}: {
  items: OrderItem[];
  prices?: boolean;
}) {
  return (
    <Column role="list" gap="sm">
      {items.map(item => (
        <Line key={item.id} item={item} prices={prices} />
      ))}
    </Column>
  );
});

function Line({ item, prices }: { item: OrderItem; prices: boolean }) {
  const { t } = useTranslation('order');
  return (
    <Row role="listitem" accessible top>
      <View style={styles.quantity}>
        <AppText variant="caption" weight="bold" color="brandText">{`${item.qty}×`}</AppText>
      </View>
      <Column grow gap="xs" style={styles.words}>
        <Row top wrap style={styles.summary}>
          <AppText weight="medium" style={styles.name}>
            {item.nameSnapshot}
          </AppText>
          {prices && <AppText color="muted">{formatPesos(item.unitPriceCents * item.qty)}</AppText>}
        </Row>
        {item.options.length > 0 && (
          <AppText variant="caption" color="muted">
            {choicesByGroup(item)}
          </AppText>
        )}
        {item.note ? (
          <Row top aria-label={t('note', { note: item.note })} role="note" style={styles.note}>
            <MessageSquareText size={size.smallIcon} color={palette.amber} />
            <AppText variant="caption" color="amber" style={styles.noteText}>
              {item.note}
            </AppText>
          </Row>
        ) : null}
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

import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStableItems } from '../../hooks/shared/useStableItems';
import { motion, radius, size, space, tones, type Tone } from '../../theme';
import type { Identified } from '../../utils/mergeInPlace';
import { AppText } from './AppText';
import { toneIcons } from './Banner';
import { IconDisc } from './Discs';
import { Column } from './Stacks';
import { TapScope } from './TapScope';

interface RemovalReason {
  message: string;
  tone: Tone;
}

interface StableListProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
  /** Receives the last version of an item that is no longer in `items`. */
  getRemovalReason: (item: Item) => RemovalReason;
  /** How long a removal or a reordering waits. */
  delayMs?: number;
  /** Rendered above the cards, while there are any. */
  header?: ReactNode;
  /** Rendered once the last card has left. */
  emptyState?: ReactNode;
}

/** Cards that stay in position: one that is removed says why before the others close up. */
export function StableList<Item extends Identified>({
  items,
  renderItem,
  getRemovalReason,
  delayMs = motion.removalMs,
  header,
  emptyState,
}: StableListProps<Item>) {
  const shown = useStableItems(items, delayMs);
  if (shown.length === 0) {
    return emptyState;
  }
  return (
    <>
      {header}
      {shown.map((item, index) => (
        <TapScope key={item.id} resetKey={index}>
          {items.includes(item) ? (
            <Slot>{renderItem(item)}</Slot>
          ) : (
            <Slot removalReason={getRemovalReason(item)} />
          )}
        </TapScope>
      ))}
    </>
  );
}

/** Shows `children`, or else `removalReason` at the height that they last had. */
function Slot({
  removalReason,
  children,
}: {
  removalReason?: RemovalReason;
  children?: ReactNode;
}) {
  const height = useRef(0);
  if (removalReason) {
    return <RemovedCard {...removalReason} height={height.current} />;
  }
  return (
    <View
      onLayout={({ nativeEvent }) => {
        height.current = nativeEvent.layout.height;
      }}
    >
      {children}
    </View>
  );
}

function RemovedCard({ message, tone, height }: RemovalReason & { height: number }) {
  const { text, wash, edge } = tones[tone];
  return (
    <Column
      aria-live="polite"
      gap="sm"
      style={[styles.removed, { minHeight: height, backgroundColor: wash, borderColor: edge }]}
    >
      <IconDisc icon={toneIcons[tone]} tone={tone} size={size.touch} />
      <AppText weight="bold" color={text} align="center">
        {message}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  removed: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.lg,
    borderRadius: radius.sheet,
    borderWidth: 1,
  },
});

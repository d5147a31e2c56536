import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radius, size, space, tones, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Row } from './Stacks';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  dot?: boolean;
}

/** A state in small capitals on its tint. */
export const Tag = memo(function TagBody({ label, tone = 'neutral', icon: Icon, dot }: TagProps) {
  const { text, tint } = tones[tone];
  return (
    <View style={styles.hug}>
      <Row gap="xs" style={[styles.tag, { backgroundColor: tint }]}>
        {dot && <View style={[styles.dot, { backgroundColor: palette[text] }]} />}
        {Icon && <Icon size={size.inlineIcon} color={palette[text]} />}
        <AppText variant="tag" color={text} caps style={styles.label}>
          {label}
        </AppText>
      </Row>
    </View>
  );
});

/** An order's code in its dashed ticket. */
export function CodeTicket({ code }: { code: string }) {
  return (
    <View style={styles.hug}>
      <View style={styles.ticket}>
        <AppText
          variant="caption"
          weight="bold"
          color="brandText"
          caps
          maxFontSizeMultiplier={1.3}
        >{`#${code}`}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps its own width in a column, and its place on the centre line in a row.
  hug: { flexDirection: 'row', maxWidth: '100%' },
  tag: {
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.tag,
  },
  label: { flexShrink: 1, letterSpacing: 0.2 },
  dot: { width: 6, height: 6, borderRadius: radius.round },
  ticket: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.tag,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: palette.brand,
    backgroundColor: palette.brandWash,
  },
});

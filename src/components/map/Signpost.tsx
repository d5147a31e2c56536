import type { Vehicle } from '@huacal/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { depth, palette, radius, space } from '../../theme';
import { AppText } from '../shared';
import { MapMark, type MarkKind } from './MapMark';

export const SIGNPOST = { width: 136, height: 104 };
const MARK_SIZES = { store: 30, customer: 30, driver: 40 };

interface SignpostProps {
  kind: MarkKind;
  label?: string;
  vehicle?: Vehicle;
}

/** A mark under its label, in a box of fixed size whose centre is the mark's. */
export const Signpost = memo(({ kind, label, vehicle }: SignpostProps) => {
  const { t } = useTranslation('map');
  return (
    <View collapsable={false} style={styles.box}>
      <View style={styles.half}>
        {label ? (
          <View style={styles.label}>
            <AppText variant="tag" weight="bold" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {label}
            </AppText>
          </View>
        ) : null}
      </View>
      <View accessible role="img" aria-label={t(`mark.${kind}`)}>
        <MapMark kind={kind} size={MARK_SIZES[kind]} vehicle={vehicle} rimmed />
      </View>
      <View style={styles.half} />
    </View>
  );
});

const styles = StyleSheet.create({
  box: { ...SIGNPOST, alignItems: 'center', pointerEvents: 'none' },
  half: { flex: 1, maxWidth: '100%', justifyContent: 'flex-end' },
  label: {
    ...depth.control,
    marginBottom: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.tag,
    backgroundColor: palette.white,
  },
});

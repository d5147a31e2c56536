import { straightMeters, type Point } from '@huacal/contract';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useLocateMe } from '../../hooks/map/useLocateMe';
import { useTown } from '../../hooks/shared/useTown';
import { getPorts } from '../../services/core/ports';
import { depth, NARROW_MAX_FONT_SCALE, palette, radius, size as sizes, space } from '../../theme';
import { viewpointAt } from '../../utils/viewpoint';
import { AppText, Banner, Tappable } from '../shared';
import { MapFrame, type MapSize } from './MapFrame';
import { MapMark } from './MapMark';

const TOWN_ZOOM = 16;
const DOOR_ZOOM = 17;
// A map rounds its centre to a pixel, which must not count as moving the pin.
const ROUNDING_METERS = 2;

interface PinPickerProps {
  /** Null until the person has placed it. */
  value: Point | null;
  onChange: (point: Point) => void;
  kind?: 'customer' | 'store';
  /** How much of the map's foot is covered. */
  bottom?: number;
  style?: StyleProp<ViewStyle>;
}

/** A map that is dragged under a fixed pin. */
export function PinPicker({ style, ...picker }: PinPickerProps) {
  return (
    <MapFrame bottom={picker.bottom} style={style}>
      {size => <PinnedMap {...picker} size={size} />}
    </MapFrame>
  );
}

function PinnedMap(props: PinPickerProps & { size: MapSize }) {
  const { value, onChange, kind = 'customer', bottom = 0, size } = props;
  const { t } = useTranslation(['map', 'common']);
  const { box, center } = useTown();
  const { MapSurface } = getPorts();
  const [viewpoint, setViewpoint] = useState(() =>
    viewpointAt(value ?? center, value ? DOOR_ZOOM : TOWN_ZOOM, size),
  );
  const wasDragged = useRef(false);

  const { locate, isLocating, fault, forgetFault, openSettings } = useLocateMe(
    (point, wasAsked) => {
      // A slow fix that nobody asked for must not undo the person's own choice.
      if (wasAsked || !wasDragged.current) {
        wasDragged.current = false;
        setViewpoint(viewpointAt(point, DOOR_ZOOM, size));
        onChange(point);
      }
    },
  );
  const [startedEmpty] = useState(value === null);
  useEffect(() => {
    if (startedEmpty) {
      locate(false);
    }
  }, [startedEmpty, locate]);

  return (
    <>
      <MapSurface
        viewpoint={viewpoint}
        townBox={box}
        onGrab={() => {
          wasDragged.current = true;
          forgetFault();
        }}
        onRest={point => {
          if (wasDragged.current && (!value || straightMeters(value, point) > ROUNDING_METERS)) {
            onChange(point);
          }
        }}
      />
      <View style={styles.upperHalf}>
        <View accessible role="img" aria-label={t('pin.label')} style={styles.pin}>
          <MapMark kind={kind} size={sizes.chip} rimmed />
          <View style={styles.needle} />
        </View>
      </View>
      {fault ? (
        <View style={styles.notice}>
          <Banner
            tone="amber"
            message={t(`pin.${fault}`)}
            action={
              fault === 'blocked'
                ? { label: t('common:openSettings'), onPress: openSettings }
                : undefined
            }
          />
        </View>
      ) : null}
      <Tappable
        label={t('pin.myLocation')}
        aria-busy={isLocating}
        onPress={() => locate(true)}
        style={[styles.capsule, { bottom: bottom + space.xxl }]}
      >
        <LocateFixed size={sizes.icon} color={palette.brand} />
        {/* Any wider, the button would cover the pin's tip on a short map. */}
        <AppText variant="caption" weight="bold" maxFontSizeMultiplier={NARROW_MAX_FONT_SCALE}>
          {t(isLocating ? 'pin.locating' : 'pin.myLocation')}
        </AppText>
      </Tappable>
    </>
  );
}

const styles = StyleSheet.create({
  upperHalf: {
    position: 'absolute',
    width: '100%',
    height: '50%',
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
  pin: { alignItems: 'center' },
  needle: { width: 3, height: space.lg, borderRadius: radius.round, backgroundColor: palette.ink },
  notice: { position: 'absolute', top: space.sm, left: space.md, right: space.md },
  capsule: {
    ...depth.control,
    position: 'absolute',
    right: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    backgroundColor: palette.white,
  },
});

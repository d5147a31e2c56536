import type { Point, Vehicle } from '@huacal/contract';
import Scan from 'lucide-react-native/icons/scan';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useGlide } from '../../hooks/map/useGlide';
import { useTown } from '../../hooks/shared/useTown';
import type { MapParts, Viewpoint } from '../../ports/map';
import { getPorts } from '../../services/core/ports';
import { palette, space } from '../../theme';
import { fitViewpoint, follow } from '../../utils/viewpoint';
import { IconButton } from '../shared';
import { MapFrame, type MapSize } from './MapFrame';
import { SIGNPOST, Signpost } from './Signpost';

const ROUTE_LOOK = { color: palette.brand, width: 4 };
const DOTTED_LOOK = { color: palette.fieldEdge, width: 3, dashes: [0.1, 2.2] } as const;

type Stop = Point & { label?: string };
type Rider = Point & { vehicle?: Vehicle };

interface TownMapProps {
  store?: Stop | null;
  customer?: Stop | null;
  driver?: Rider | null;
  /** The driver who still has the bag of a reassigned order. */
  previousDriver?: Stop | null;
  /** The way being driven. */
  route?: readonly Point[];
  /** A leg that nobody is driving yet. */
  dottedRoute?: readonly Point[];
  /** The points to keep in view. By default, every marker and line. */
  focus?: readonly Point[];
  /** How much of the map other things cover. */
  padding?: { top?: number; bottom?: number };
  style?: StyleProp<ViewStyle>;
}

/** An order on the map. It keeps everything in view until the person moves it. */
export function TownMap({ style, ...shown }: TownMapProps) {
  return (
    <MapFrame bottom={shown.padding?.bottom} style={style}>
      {size => <FollowingMap {...shown} {...size} />}
    </MapFrame>
  );
}

function FollowingMap(props: TownMapProps & MapSize) {
  const { store, customer, driver, previousDriver, route, dottedRoute, focus, width, height } =
    props;
  const { top = 0, bottom = 0 } = props.padding ?? {};
  const { t } = useTranslation('map');
  const { box, center } = useTown();
  const { MapSurface } = getPorts();

  const points = useMemo(() => {
    const all =
      focus ??
      [store, customer, driver, previousDriver, route, dottedRoute].flatMap(thing => thing ?? []);
    return all.length > 0 ? all : [center];
  }, [store, customer, driver, previousDriver, route, dottedRoute, focus, center]);
  const frame = useMemo(
    () => ({
      width,
      height,
      top: top + SIGNPOST.height / 2,
      bottom: bottom + Math.min(space.huge, height / 8),
      sides: SIGNPOST.width / 2,
    }),
    [width, height, top, bottom],
  );

  const [viewpoint, setViewpoint] = useState<Viewpoint>(() => fitViewpoint(points, frame));
  const [isHeld, setHeld] = useState(false);
  useEffect(() => {
    if (!isHeld) {
      setViewpoint(current => follow(current, points, frame));
    }
  }, [isHeld, points, frame]);

  const showAll = () => {
    setViewpoint(fitViewpoint(points, frame));
    setHeld(false);
  };
  const onReframed = useEffectEvent(() => isHeld || showAll());
  useEffect(() => {
    onReframed();
  }, [frame]);

  return (
    <>
      <MapSurface viewpoint={viewpoint} townBox={box} onGrab={() => setHeld(true)}>
        {({ Marker, Line }) => (
          <>
            {isLine(dottedRoute) && <Line id="dotted" points={dottedRoute} {...DOTTED_LOOK} />}
            {isLine(route) && <Line id="route" points={route} {...ROUTE_LOOK} />}
            {store && (
              <Marker at={store} layer={1}>
                <Signpost kind="store" label={store.label} />
              </Marker>
            )}
            {previousDriver && (
              <Marker at={previousDriver} layer={1}>
                <Signpost kind="driver" label={previousDriver.label} />
              </Marker>
            )}
            {customer && (
              <Marker at={customer} layer={2}>
                <Signpost kind="customer" label={customer.label} />
              </Marker>
            )}
            {driver && <GlidingDriver Marker={Marker} driver={driver} />}
          </>
        )}
      </MapSurface>
      {isHeld && (
        <IconButton
          icon={Scan}
          label={t('showAll')}
          style={[styles.showAll, { bottom: bottom + space.xxl }]}
          onPress={showAll}
        />
      )}
    </>
  );
}

const isLine = (points?: readonly Point[]): points is readonly Point[] => (points?.length ?? 0) > 1;

/** A component of its own, so that each step of the glide redraws nothing else. */
function GlidingDriver({ Marker, driver }: Pick<MapParts, 'Marker'> & { driver: Rider }) {
  return (
    <Marker at={useGlide(driver)} layer={3}>
      <Signpost kind="driver" vehicle={driver.vehicle} />
    </Marker>
  );
}

const styles = StyleSheet.create({
  showAll: { position: 'absolute', right: space.md },
});

import type { Point } from '@huacal/contract';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { tileSet } from '../../ports/map';
import { getPorts } from '../../services/core/ports';
import { radius, size } from '../../theme';
import { listTilesAround } from '../../utils/tiles';
import { MapMark } from './MapMark';

const THUMBNAIL_SIZE = 68;

/** A pin over plain tile images, which need no native map view. Show `MapCredit` beside it. */
export function PinThumbnail({ pin }: { pin: Point }) {
  const { tileBaseUri } = getPorts();
  return (
    <View aria-hidden style={styles.frame}>
      {listTilesAround(pin, THUMBNAIL_SIZE).map(({ path, left, top }) => (
        <Image
          key={path}
          source={tileBaseUri + path}
          accessibilityLabel=""
          cachePolicy="memory"
          style={[styles.tile, { left, top }]}
        />
      ))}
      <MapMark kind="customer" size={size.smallIcon} rimmed />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.photo,
    backgroundColor: tileSet.ground,
  },
  tile: { position: 'absolute', width: tileSet.points, height: tileSet.points },
});

import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { tileSet } from '../../ports/map';
import { palette, space } from '../../theme';
import { MapCredit } from './MapCredit';

export interface MapSize {
  width: number;
  height: number;
}

interface MapFrameProps {
  /** How much of the map's foot is covered. */
  bottom?: number;
  style?: StyleProp<ViewStyle>;
  children: (size: MapSize) => ReactNode;
}

/** Measures the room for a map, and credits its data. */
export function MapFrame({ bottom = 0, style, children }: MapFrameProps) {
  const [size, setSize] = useState<MapSize>();
  return (
    <View
      style={[styles.frame, style]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is out of sight can report no size; its map stays as it was.
        if (layout.width > 0 && layout.height > 0) {
          setSize({ width: layout.width, height: layout.height });
        }
      }}
    >
      {size && children(size)}
      <View style={[styles.credit, { bottom: bottom + space.xs }]}>
        <MapCredit />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, overflow: 'hidden', backgroundColor: tileSet.ground },
  credit: {
    position: 'absolute',
    right: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: space.xs,
    backgroundColor: palette.white,
    pointerEvents: 'none',
  },
});

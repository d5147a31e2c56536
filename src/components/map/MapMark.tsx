import type { Vehicle } from '@huacal/contract';
import Bike from 'lucide-react-native/icons/bike';
import Car from 'lucide-react-native/icons/car';
import House from 'lucide-react-native/icons/house';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Store from 'lucide-react-native/icons/store';
import { StyleSheet, View } from 'react-native';
import { depth, palette, size as sizes } from '../../theme';

const VEHICLE_ICONS = { bike: Bike, motorbike: Motorbike, car: Car };

export const getVehicleIcon = (vehicle: Vehicle) => VEHICLE_ICONS[vehicle] ?? Motorbike;
const RIM = 3;

const LOOKS = {
  store: { icon: Store, fill: palette.ink, stroke: palette.white, roundness: 0.3 },
  customer: { icon: House, fill: palette.brand, stroke: palette.white, roundness: 0.5 },
  driver: { icon: Motorbike, fill: palette.driver, stroke: palette.ink, roundness: 0.5 },
};

export type MarkKind = keyof typeof LOOKS;

interface MapMarkProps {
  kind: MarkKind;
  size?: number;
  vehicle?: Vehicle;
  /** The white edge and shadow that lift it off a map. */
  rimmed?: boolean;
}

/** The sign of a store, a customer or a driver: the same on the map and in lists. */
export function MapMark({ kind, size = sizes.tabIcon, vehicle, rimmed }: MapMarkProps) {
  const { icon, fill, stroke, roundness } = LOOKS[kind];
  const Icon = kind === 'driver' && vehicle ? getVehicleIcon(vehicle) : icon;
  const side = rimmed ? size + 2 * RIM : size;
  const shape = {
    width: side,
    height: side,
    borderRadius: side * roundness,
    backgroundColor: fill,
  };
  return (
    <View style={[styles.mark, rimmed && styles.rimmed, shape]}>
      <Icon size={Math.round(size * 0.58)} color={stroke} strokeWidth={2.25} />
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center' },
  rimmed: { ...depth.control, borderWidth: RIM, borderColor: palette.white },
});

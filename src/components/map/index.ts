export { MapMark, vehicleIcons } from './MapMark';
export { PinPicker } from './PinPicker';
export { TownMap } from './TownMap';

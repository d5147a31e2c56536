export { getVehicleIcon, MapMark } from './MapMark';
export { PinPicker } from './PinPicker';
export { TownMap } from './TownMap';

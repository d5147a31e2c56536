export { MapCredit } from './MapCredit';
export { getVehicleIcon, MapMark } from './MapMark';
export { PinPicker } from './PinPicker';
export { PinThumbnail } from './PinThumbnail';
export { TownMap } from './TownMap';

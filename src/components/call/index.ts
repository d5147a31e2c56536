export { CallButton } from './CallButton';
export { CallOverlay } from './CallOverlay';

.map-surface.map-surface {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: none;
}

.map-marker > div {
  position: absolute;
  transform: translate(-50%, -50%);
}

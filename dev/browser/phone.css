html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#app {
  display: flex;
}

/* A phone draws neither scroll bars nor the browser's ring around a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* The app picks bold by font file. Saying so lets axe hold large bold text to the right contrast. */
[style*='NotoSansMono-Bold'] {
  font-weight: 700 !important;
  font-synthesis: none;
}

#tray {
  position: fixed;
  inset: calc(env(safe-area-inset-top) + 8px) 8px auto;
  z-index: 100000;
  pointer-events: none;
}

.notification {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 2px 12px;
  padding: 12px 16px;
  border-radius: 20px;
  background: #2b2b2e;
  box-shadow: 0 6px 20px #0005;
  color: #fff;
  font:
    13px/18px system-ui,
    sans-serif;
}

.notification button {
  grid-area: 1 / 2 / 3;
  align-self: center;
  min-height: 44px;
  padding: 0 14px;
  border: 0;
  border-radius: 22px;
  background: #4a4a4f;
  color: inherit;
  font: inherit;
  cursor: pointer;
  pointer-events: auto;
}

/* A native view does not shrink by default, but an SVG in a browser does. */
svg {
  flex-shrink: 0;
}

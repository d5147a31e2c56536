* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: #fff8f0;
  color: #1a1a1a;
  font:
    12px/16px NotoSansMono-Regular,
    monospace;
}
h1,
h2,
strong,
button,
mark,
.pin {
  font-family: NotoSansMono-Bold, monospace;
  font-weight: normal;
}
h1 {
  font-size: 32px;
  line-height: 38px;
  letter-spacing: -0.5px;
}
h2 {
  font-size: 14px;
}
p {
  color: #6b6b6b;
}

#desk {
  display: grid;
  grid-template-columns: 290px 1fr;
  gap: 24px;
  height: 100vh;
  min-width: 1240px;
  min-height: 680px;
  padding: 16px 20px;
}
aside,
section,
.controls {
  display: flex;
  flex-direction: column;
  gap: 8px;
  min-height: 0;
}
aside {
  gap: 16px;
}
main {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 400px));
  justify-content: center;
  gap: 24px;
  min-height: 0;
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 8px;
}
main .buttons {
  justify-content: center;
}
.controls {
  min-height: 76px;
}
button {
  min-height: 30px;
  padding: 0 10px;
  border: 1px solid #e5e7eb;
  border-radius: 15px;
  background: #fff;
  color: inherit;
  font-size: 11px;
  cursor: pointer;
}
button.main {
  border-color: transparent;
  background: #da3d00;
  color: #fff;
}
button:disabled,
button:active {
  opacity: 0.6;
}
label {
  display: flex;
  align-items: center;
  gap: 4px;
  font-size: 11px;
  accent-color: #da3d00;
  cursor: pointer;
}
mark {
  padding: 4px 8px;
  border-radius: 8px;
  background: #fde047;
}

.stand {
  position: relative;
  flex: 1;
  max-height: 780px;
  margin: 6px;
}
.stand iframe {
  position: absolute;
  top: 50%;
  left: 50%;
  border: 0;
  border-radius: 24px;
  background: #fff;
  box-shadow: 0 0 0 7px #1a1a1a;
  transform: translate(-50%, -50%) scale(var(--scale));
}
.stand p {
  position: absolute;
  inset: auto 0 0;
  padding: 8px 12px;
  border: 1px solid #fecaca;
  border-radius: 12px;
  background: #fef2f2;
  color: #b91c1c;
}

.whereabouts {
  height: 240px;
  border-radius: 16px;
}
.pin {
  border: 2px solid #fff;
  border-radius: 50%;
  background: #da3d00;
  box-shadow: 0 2px 4px #0004;
  color: #fff;
  line-height: 22px;
  text-align: center;
}
.pin.store {
  border-radius: 8px;
  background: #1a1a1a;
}
.pin.driver {
  background: #fde047;
  color: #1a1a1a;
}

.inbox {
  flex: 1;
}
.inbox ul {
  padding: 0;
  overflow-y: auto;
  list-style: none;
}
.inbox li {
  display: grid;
  gap: 2px;
  margin-bottom: 8px;
  padding: 10px 12px;
  border-radius: 12px;
  background: #fff;
  overflow-wrap: anywhere;
}

.elsewhere {
  display: grid;
  place-content: center;
  gap: 16px;
  height: 100vh;
}

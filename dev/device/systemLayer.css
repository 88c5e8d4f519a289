/* Leaves the app's back button uncovered. */
.system-layer {
  position: fixed;
  inset: 4px 4px auto 56px;
  z-index: 10000;
  display: grid;
  gap: 4px;
}

.system-layer > * {
  display: flex;
  border-radius: 14px;
  background: #2e3440;
  box-shadow: 0 4px 16px #0006;
}

.system-layer :is(button, input) {
  min-width: 48px;
  min-height: 48px;
  padding: 8px 14px;
  box-sizing: border-box;
  border: 0;
  color: #fff;
  font:
    14px/1.35 system-ui,
    sans-serif;
}

.system-layer input::placeholder {
  color: #d8dee7;
}

.system-layer button {
  background: none;
  cursor: pointer;
}

.system-layer button:first-child {
  flex: 1;
  text-align: start;
  white-space: pre-line;
}

.system-layer button::first-line {
  font-weight: 700;
}

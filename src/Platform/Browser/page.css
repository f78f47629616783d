html,
body,
#root {
  height: 100%;
  margin: 0;
}

html {
  color-scheme: light dark;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

.picker-input {
  position: absolute;
  inset: 0;
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  padding: 0 12px;
  border: 0;
  border-radius: 8px;
  font: 15px 'Inter Variable', sans-serif;
  opacity: 0;
  cursor: pointer;
}

/* Keyboard users type into the real input, so it covers the drawn control. */
.picker-input:focus-visible {
  opacity: 1;
}

.signature-pad {
  position: absolute;
  width: 100%;
  height: 100%;
  touch-action: none;
  cursor: crosshair;
}

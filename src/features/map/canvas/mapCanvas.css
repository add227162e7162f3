.map-root,
.map-root .map-container {
  position: absolute;
  inset: 0;
  isolation: isolate;
  background: var(--map-land);
  outline: none;
  user-select: none;
  -webkit-user-select: none;
  -webkit-tap-highlight-color: transparent;
}

.map-root button {
  padding: 0;
  border: 0;
  color: var(--map-text);
  background: none;
  font:
    13px/1 DMSans_600SemiBold,
    sans-serif;
  cursor: pointer;
}

/* Each child is a 44-point touch target, centered on the marker's coordinate. */
.map-anchor > * {
  position: absolute;
  display: grid;
  place-items: center;
  min-width: 44px;
  height: 44px;
  transform: translate(-50%, -50%);
}

.map-anchor span,
.map-handle::after {
  box-sizing: border-box;
  border-radius: 22px;
  box-shadow:
    0 0 0 1px color-mix(in srgb, var(--map-text) 16%, transparent),
    0 2px 5px rgb(15 31 61 / 24%);
  white-space: nowrap;
  transition: scale 160ms;
}

.map-anchor button:active span {
  scale: 0.92;
}

/* Taps beside a price go to the map, which selects the nearest pin or dot. */
.map-pin {
  pointer-events: none;
}

.map-pin span {
  padding: 7px 9px;
  background: var(--map-surface);
  pointer-events: auto;
}

.map-pin.is-saved span::before {
  /* U+FE0E selects the text glyph, which takes a color, over the emoji. */
  content: '\2665\FE0E';
  margin-right: 3px;
  color: var(--map-saved);
  line-height: 0;
}

.map-pin[aria-pressed='true'] span {
  color: var(--map-inverse-text);
  background: var(--map-text);
  scale: 1.12;
}

.map-pin.is-saved[aria-pressed='true'] span::before {
  color: inherit;
}

.map-pin.is-dot span {
  width: 12px;
  height: 12px;
  padding: 0;
  border: 2px solid var(--map-control);
  background: var(--map-accent);
  font-size: 0;
}

.map-pin.is-dot.is-saved span {
  background: var(--map-saved);
}

.map-cluster span {
  min-width: 36px;
  padding: 0 7px;
  border: 2px solid var(--map-control);
  color: var(--map-on-accent);
  background: var(--map-accent);
  line-height: 32px;
}

.map-circle {
  stroke: var(--map-accent);
  stroke-width: 2;
  fill: var(--map-accent);
  fill-opacity: 0.07;
}

.map-handle::after {
  content: '';
  width: 26px;
  height: 26px;
}

.map-handle.is-center::after {
  border: 4px solid white;
  background: var(--map-accent);
}

.map-handle.is-edge::after {
  border: 3px solid var(--map-accent);
  background: white;
}

.map-controls {
  position: absolute;
  top: 12px;
  right: 12px;
  display: grid;
  overflow: hidden;
  border-radius: 14px;
  background: var(--map-control);
  box-shadow: 0 2px 10px rgb(15 31 61 / 18%);
}

.map-controls button {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
}

.map-controls button + button {
  box-shadow: 0 -1px var(--map-border);
}

.map-controls button:active {
  background: var(--map-border);
}

.map-controls svg {
  width: 20px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

/* Removes hairline seams at fractional pixel ratios, as Leaflet does for image tiles. */
.map-root canvas.leaflet-tile {
  mix-blend-mode: plus-lighter;
}

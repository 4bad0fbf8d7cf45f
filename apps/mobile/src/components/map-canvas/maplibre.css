/* The few rules of MapLibre's 70 KB style sheet that this map needs. A sheet delays the first paint. */
.maplibregl-map {
  position: absolute;
  inset: 0;
  overflow: hidden;
  -webkit-tap-highlight-color: transparent;
}

.maplibregl-canvas {
  position: absolute;
  cursor: grab;
  touch-action: none;
  outline-offset: -2px;
}

.maplibregl-ctrl-bottom-left {
  position: absolute;
  bottom: var(--credit-bottom);
  left: var(--credit-left);
  max-width: 70%;
  margin: 4px;
  border-radius: 4px;
  background: var(--credit-ground);
  font-size: 10px;
}

.maplibregl-ctrl-attrib-inner {
  padding: 0 4px;
}

.maplibregl-ctrl-attrib-inner a {
  color: inherit;
}

.maplibregl-ctrl-attrib-button,
.maplibregl-attrib-empty {
  display: none;
}

.container {
  position: relative;
  flex: 1;
  min-width: 0;
  isolation: isolate;
}

.container :global(.maplibregl-map) {
  font: inherit;
}

/* Markers stack among themselves, below the controls and popups. */
.container :global(.maplibregl-canvas-container) {
  isolation: isolate;
}

.container :global(.maplibregl-canvas) {
  outline-offset: -2px;
}

.container :global(.maplibregl-ctrl.maplibregl-ctrl-scale) {
  margin: 0 0 var(--mantine-spacing-md) var(--mantine-spacing-lg);
  border-width: 0 0 1px;
  border-color: currentColor;
  background: none;
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);
}

.controls {
  position: absolute;
  right: var(--mantine-spacing-lg);
  bottom: 40px;
  display: grid;
  gap: var(--mantine-spacing-sm);
}

.group {
  border-radius: 999px;
  background: var(--color-map-control);
  box-shadow: var(--shadow-overlay);
}

.button {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
}

.button:hover {
  background: var(--color-border);
}

.attribution {
  position: absolute;
  right: var(--mantine-spacing-lg);
  bottom: 10px;
  padding: 1px var(--mantine-spacing-sm);
  border-radius: 999px;
  background: var(--color-background);
  color: var(--color-text-secondary);
  font-size: 0.6875rem;
}

.crosshair {
  position: absolute;
  top: 50%;
  left: 50%;
  display: none;
  translate: -50% -50%;
  pointer-events: none;
}

:global(.maplibregl-map):has(canvas:focus-visible) .crosshair {
  display: flex;
}

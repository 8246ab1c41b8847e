.hint {
  position: absolute;
  inset: var(--mantine-spacing-lg) var(--mantine-spacing-lg) auto;
  width: fit-content;
  margin-inline: auto;
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-lg);
  border-radius: var(--mantine-radius-xl);
  background: var(--color-map-control);
  box-shadow: var(--shadow-overlay);
  font-size: var(--mantine-font-size-sm);
  font-weight: 500;
  text-align: center;
  pointer-events: none;
}

.hint {
  position: absolute;
  bottom: 34px;
  left: var(--mantine-spacing-lg);
  padding: 3px 10px;
  border-radius: 999px;
  background: var(--color-map-control);
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);
  pointer-events: none;
}

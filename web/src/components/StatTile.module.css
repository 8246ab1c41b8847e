.tile {
  flex: 1;
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md) 11px;
  border-radius: var(--mantine-radius-lg);
  background: var(--color-surface);
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);
  white-space: nowrap;
}

.value {
  color: var(--color-text-primary);
  font-size: var(--mantine-font-size-lg);
}

.value + .value {
  margin-left: 0.1em;
}

.tile[data-large='true'] {
  padding: 10px var(--mantine-spacing-lg) var(--mantine-spacing-md);
  font-size: var(--mantine-font-size-sm);
}

.tile[data-large='true'] .value {
  font-size: var(--mantine-font-size-xl);
}

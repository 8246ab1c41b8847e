.totals {
  display: flex;
  gap: var(--mantine-spacing-sm);
}

.total {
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

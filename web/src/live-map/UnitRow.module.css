.row {
  display: flex;
  gap: var(--mantine-spacing-sm);
  align-items: center;
  min-height: 3.75rem;
}

.readings {
  display: grid;
  flex: none;
  justify-items: end;
  color: var(--color-text-secondary);
}

.readings b {
  color: var(--color-text-primary);
}

.battery {
  display: flex;
  gap: var(--mantine-spacing-xs);
  align-items: center;
  font-size: var(--mantine-font-size-xs);
  line-height: 1.55;
}

.battery[data-low='true'] {
  color: var(--color-danger);
}

/* Aligned with the name, after the avatar. */
.approximateAddress {
  margin-block-start: -0.5rem;
  padding-block-end: var(--mantine-spacing-sm);
  padding-inline-start: 3.5rem;
  color: var(--color-warning);
  font-size: var(--mantine-font-size-xs);
}

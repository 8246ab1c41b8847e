.row {
  display: flex;
  gap: 14px;
  align-items: flex-start;
  padding-block: 10px;
}

.lines {
  flex: 1;
  min-width: 0;
}

.line {
  display: flex;
  gap: 6px;
  align-items: center;
  justify-content: space-between;
}

.speed {
  flex: none;
  color: var(--color-text-secondary);
}

.speed b {
  color: var(--color-text-primary);
}

.battery {
  display: flex;
  flex: none;
  gap: var(--mantine-spacing-xs);
  align-items: center;
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);
}

.battery[data-low='true'] {
  color: var(--color-danger);
}

.approximateAddress {
  color: var(--color-warning);
  font-size: var(--mantine-font-size-xs);
}

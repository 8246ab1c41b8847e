.frame {
  position: relative;
  overflow-x: auto;
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-lg);
}

.header {
  background: var(--color-surface);
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  white-space: nowrap;
}

.sortButton {
  display: inline-flex;
  gap: var(--mantine-spacing-xs);
  align-items: center;
  margin: -8px;
  padding: 8px;
  border-radius: var(--mantine-radius-md);
  font: inherit;
}

.sortButton:hover,
.header:not([aria-sort='none']) .sortButton {
  color: var(--color-text-primary);
}

.footer {
  border-top: 1px solid var(--color-border);
  background: var(--color-surface);
  font-weight: 600;
  white-space: nowrap;
}

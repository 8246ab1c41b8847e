.frame {
  position: relative;
  overflow-x: auto;
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-lg);
}

.frame :is(th, td) {
  height: 2.75rem;
}

.header {
  background: var(--color-surface);
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
}

.sortButton {
  display: inline-flex;
  gap: var(--mantine-spacing-xs);
  align-items: center;
  margin-block: -8px;
  padding-block: 8px;
  border-radius: var(--mantine-radius-md);
  font: inherit;
  text-align: inherit;
}

.sortButton:hover,
.header:not([aria-sort='none']) .sortButton {
  color: var(--color-text-primary);
}

.skeletonRow {
  padding: 10px var(--mantine-spacing-lg);
  border-top: 1px solid var(--color-border);
}

.footer {
  border-top: 1px solid var(--color-border);
  background: var(--color-surface);
  font-weight: 600;
  white-space: nowrap;
}

@media (width < 1000px) {
  .frame :is(th, td):not(:first-child) {
    padding-inline: var(--mantine-spacing-sm);
  }

  .frame :is(th, td):first-child {
    padding-inline: var(--mantine-spacing-md) var(--mantine-spacing-xs);
  }
}

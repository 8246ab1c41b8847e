.title {
  padding: var(--mantine-spacing-md) var(--mantine-spacing-sm)
    var(--mantine-spacing-xs);
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
}

.list {
  margin: 0;
  padding: 0;
  list-style: none;
}

.row {
  position: relative;
  display: flex;
  gap: var(--mantine-spacing-md);
  align-items: center;
  padding: var(--mantine-spacing-sm);
  border-radius: var(--mantine-radius-md);
  color: inherit;
  text-decoration: none;
  outline-offset: -2px;
}

.row:hover {
  background: var(--color-surface);
}

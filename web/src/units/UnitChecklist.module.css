.list {
  display: flex;
  flex-direction: column;
  height: 16rem;
  padding: var(--mantine-spacing-xs);
  overflow-y: auto;
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-lg);
}

.row {
  display: flex;
  gap: var(--mantine-spacing-md);
  align-items: center;
  padding: var(--mantine-spacing-sm);
  border-radius: var(--mantine-radius-md);
  cursor: pointer;
}

.row:hover {
  background: var(--color-surface-raised);
}

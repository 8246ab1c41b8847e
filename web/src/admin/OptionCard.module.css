.card {
  display: flex;
  gap: var(--mantine-spacing-md);
  align-items: center;
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-md);
  cursor: pointer;
}

.card:hover {
  background: var(--color-surface-raised);
}

.card:has(:checked) {
  border-color: var(--color-accent-text);
  background: var(--color-accent-subtle);
}

.code {
  padding: var(--mantine-spacing-xl) var(--mantine-spacing-sm);
  border: 1px dashed var(--color-accent-text);
  border-radius: var(--mantine-radius-lg);
  background: var(--color-accent-subtle);
  color: var(--color-accent-text);
  font-size: var(--mantine-font-size-xl);
  font-weight: 600;
  letter-spacing: 0.04em;
  text-align: center;
  user-select: all;
}

.card {
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-lg);
  background: var(--color-overlay);
}

.card > * {
  padding: var(--mantine-spacing-lg);
}

.card > * + * {
  border-top: 1px solid var(--color-border);
}

.icon {
  color: var(--color-text-secondary);
}

/* The height includes the suggestions, so that the map does not move under the pointer when they appear. */
.layout {
  display: grid;
  grid-template: auto 1fr / repeat(2, minmax(0, 1fr));
  gap: var(--mantine-spacing-lg) var(--mantine-spacing-xl);
  min-height: 32.5rem;
}

.target {
  grid-area: 1 / 2 / span 2;
}

.suggestion {
  display: flex;
  gap: var(--mantine-spacing-xs);
  padding: 6px 10px;
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-md);
}

.suggestion:hover {
  background: var(--color-surface-raised);
}

.suggestion[aria-pressed='true'] {
  border-color: var(--color-accent-text);
  background: var(--color-accent-subtle);
}

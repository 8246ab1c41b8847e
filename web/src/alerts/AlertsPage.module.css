.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) min(23rem, 42%);
  gap: var(--mantine-spacing-xl);
  align-items: start;
}

.inbox {
  display: flex;
  flex-direction: column;
  min-height: 22.5rem;
  padding: 0 var(--mantine-spacing-sm) var(--mantine-spacing-sm);
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-lg);
}

.settings {
  position: sticky;
  top: 0;
  /* Aligns its card with the inbox. */
  padding-top: 7px;
}

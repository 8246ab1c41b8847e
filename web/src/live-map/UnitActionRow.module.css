.button {
  flex: 1;
  min-width: 0;
  padding: var(--mantine-spacing-sm);
  border-radius: var(--mantine-radius-md);
  outline-offset: -2px;
}

.button:hover {
  background: var(--color-surface-raised);
}

.passage {
  display: flex;
  gap: var(--mantine-spacing-sm);
  align-items: center;
  padding: var(--mantine-spacing-sm);
  border-radius: var(--mantine-radius-md);
  color: inherit;
  text-decoration: none;
  outline-offset: -2px;
}

.passage:hover {
  background: var(--color-surface-raised);
}

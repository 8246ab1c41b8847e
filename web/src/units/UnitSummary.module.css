.summary {
  display: flex;
  flex: 1;
  gap: var(--mantine-spacing-lg);
  align-items: center;
  min-width: 0;
}

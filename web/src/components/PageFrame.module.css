.frame {
  position: relative;
  flex: 1;
  min-width: 0;
  padding: 14px var(--mantine-spacing-xl) var(--mantine-spacing-xl);
  overflow-y: auto;
}

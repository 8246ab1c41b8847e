.overlay {
  background: var(--color-backdrop);
}

.content {
  display: flex;
  flex-direction: column;
  border-left: 1px solid var(--color-border);
}

.header {
  flex: none;
}

.title {
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
}

.body {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--mantine-spacing-lg);
  overflow-wrap: anywhere;
}

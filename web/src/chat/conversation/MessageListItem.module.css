.bubble {
  display: flex;
  flex-wrap: wrap;
  column-gap: var(--mantine-spacing-md);
  align-items: flex-end;
  align-self: flex-start;
  max-width: min(85%, 32rem);
  padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
  border-radius: 16px 16px 16px 4px;
  background: var(--color-surface);
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.bubble[data-own='true'] {
  align-self: flex-end;
  border-radius: 16px 16px 4px;
  background: var(--color-accent);
  color: var(--color-on-accent);
}

.time {
  display: flex;
  flex: none;
  gap: var(--mantine-spacing-xs);
  align-items: center;
  margin-left: auto;
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);
  font-weight: 400;
}

.bubble[data-own='true'] .time {
  color: inherit;
}

.task {
  width: min(92%, 22rem);
}

.task[data-own='true'] {
  align-self: flex-end;
}

.cancellation {
  display: flex;
  gap: var(--mantine-spacing-sm);
  align-items: center;
  align-self: center;
  padding: 6px var(--mantine-spacing-md);
  border-radius: var(--mantine-radius-lg);
  background: var(--color-danger-subtle);
  font-size: var(--mantine-font-size-xs);
  overflow-wrap: anywhere;
}

.action {
  display: flex;
  flex: 0 1 5.5rem;
  flex-direction: column;
  gap: 6px;
  align-items: center;
  padding-block: var(--mantine-spacing-xs);
  border-radius: var(--mantine-radius-lg);
  color: inherit;
  font-size: var(--mantine-font-size-xs);
  font-weight: 500;
  text-align: center;
  text-decoration: none;
}

.action:disabled {
  opacity: 0.45;
  cursor: not-allowed;
}

.circle {
  display: grid;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: 50%;
  background: var(--color-surface-raised);
  transition: background-color 120ms;
}

.circle[data-primary='true'] {
  background: var(--color-accent);
  color: var(--color-on-accent);
}

.action:hover:not(:disabled) .circle[data-primary='false'] {
  background: var(--color-border);
}

.action:hover .circle[data-primary='true'] {
  background: var(--mantine-color-accent-filled-hover);
}

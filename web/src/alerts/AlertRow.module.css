.text {
  display: grid;
  flex: 1;
  min-width: 0;
  font-size: var(--mantine-font-size-sm);
  overflow-wrap: anywhere;
}

.text[data-read='true'] {
  color: var(--color-text-secondary);
}

.time {
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);
}

.dot {
  width: 8px;
  height: 8px;
  border-radius: 50%;
}

.dot[data-read='false'] {
  background: var(--color-accent-text);
}
